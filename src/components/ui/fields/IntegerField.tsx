import { type FieldValues, useController } from 'react-hook-form';

import type { FormFieldProps } from '@/components/ui/types';

import { Field } from './Field';
import { Input } from './Input';

/** Holds a whole number, or null when empty. Text other than digits is not entered. */
export function IntegerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function handleChange(text: string): void {
    if (/^\d{0,9}$/.test(text)) {
      onChange(text ? Number(text) : null);
    }
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        inputMode="numeric"
        value={String(value ?? '')}
        onChangeText={handleChange}
        hasError={!!error}
      />
    </Field>
  );
}
