import { type FieldValues, useController } from 'react-hook-form';

import type { FormFieldProps, Option } from '@/components/ui/types';

import { Field } from './Field';
import { NativePicker } from './NativePicker';

interface PickerFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: Option<string>[];
  isInline?: boolean;
}

export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  isInline,
}: PickerFieldProps<Values>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <NativePicker
        label={label}
        options={options}
        isInline={isInline}
        value={value}
        onChange={onChange}
        hasError={!!error}
      />
    </Field>
  );
}
