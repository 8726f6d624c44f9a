import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/fields/Field';
import { SelectBox } from '@/components/ui/fields/SelectBox';
import type { FormFieldProps } from '@/components/ui/types';
import { useHouse } from '@/hooks/households/useHouses';

import { HousePickerSheet } from './HousePickerSheet';

/** Holds a house id, empty or null until one is chosen. For managers and guards. */
export function HouseField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const house = useHouse(value ?? '').data;

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <SelectBox
        label={label}
        text={house && t('common.house', { number: house.address })}
        hasError={!!error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HousePickerSheet
          title={label}
          selectedId={value}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
