import { type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { FormFieldProps } from '@/components/ui/types';
import { countCharacters } from '@/utils/text';

import { Field } from './Field';
import { Input } from './Input';

const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, TextInputProps {
  /** Shows a counter near this length. Longer text is kept, and refused on submit. */
  lengthLimit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  lengthLimit,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const characterCount = countCharacters(text);
  const isNearLimit = !!lengthLimit && characterCount >= lengthLimit * COUNTER_THRESHOLD;
  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      counter={isNearLimit ? `${characterCount} / ${lengthLimit}` : undefined}
    >
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={!!error}
      />
    </Field>
  );
}
