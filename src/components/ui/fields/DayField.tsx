import { type FieldValues, useController } from 'react-hook-form';

import type { FormFieldProps } from '@/components/ui/types';

import type { DayRange } from './DayGrid';
import { DayPicker } from './DayPicker';
import { Field } from './Field';

/** Holds a `YYYY-MM-DD` day. */
export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...range
}: FormFieldProps<Values> & DayRange) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <DayPicker {...range} label={label} day={value} onChange={onChange} hasError={!!error} />
    </Field>
  );
}
