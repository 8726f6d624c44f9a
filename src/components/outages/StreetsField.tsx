import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/actions/Chip';
import { Field } from '@/components/ui/fields/Field';
import type { FormFieldProps } from '@/components/ui/types';
import { useOutageStreets } from '@/hooks/outages/useOutages';

/** Holds street names; none means the whole town. A town without streets gets no field. */
export function StreetsField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const chosenStreets: string[] = value;
  const streets = [...new Set([...(useOutageStreets().data?.streets ?? []), ...chosenStreets])];
  if (streets.length === 0) {
    return null;
  }

  function toggleStreet(street: string): void {
    const otherStreets = chosenStreets.filter((other) => other !== street);
    onChange(chosenStreets.includes(street) ? otherStreets : [...otherStreets, street]);
  }

  return (
    <Field label={label} error={error?.message}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        <Chip
          role="checkbox"
          label={t('outages.wholeTown')}
          isSelected={chosenStreets.length === 0}
          onPress={() => onChange([])}
        />
        {streets.map((street) => (
          <Chip
            key={street}
            role="checkbox"
            label={street}
            isSelected={chosenStreets.includes(street)}
            onPress={() => toggleStreet(street)}
          />
        ))}
      </View>
    </Field>
  );
}
