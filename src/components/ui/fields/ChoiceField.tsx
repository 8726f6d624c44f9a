import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/actions/Chip';
import type { FormFieldProps, Option } from '@/components/ui/types';

import { Field } from './Field';

interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: Option<string | number | null>[];
}

/** A single-select field that renders every option as a chip. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
