import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/fields/Field';
import { SelectBox } from '@/components/ui/fields/SelectBox';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { FormFieldProps } from '@/components/ui/types';
import { type GateHouse, useGateHouses } from '@/hooks/passes/useGateHouses';

import { GateHouseSearch } from './GateHouseSearch';

/** Holds a house id. Unlike HouseField, it works offline. For guards. */
export function GateHouseField<Values extends FieldValues>({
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
  const house = useGateHouses().data?.find(({ id }) => id === value);

  function selectHouse({ id }: GateHouse): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <SelectBox
        label={label}
        icon={Search}
        text={house && t('common.house', { number: house.houseNumber })}
        hasError={!!error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <GateHouseSearch onSelect={selectHouse} />
        </Sheet>
      )}
    </Field>
  );
}
