import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HousePickerSheet } from '@/components/households/HousePickerSheet';
import { Field } from '@/components/ui/fields/Field';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { TariffValues } from '@/hooks/tariffs/useTariffs';

import { ExemptHouseRow } from './ExemptHouseRow';

export function ExemptHousesField({ control }: { control: Control<TariffValues> }) {
  const { t } = useTranslation();
  const {
    field: { value: houseIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'exemptHouseIds' });
  const [isChoosing, setIsChoosing] = useState(false);
  const addLabel = t('billing.tariffs.addExemption');
  return (
    <Field label={t('billing.tariffs.exemptHouses')} error={error?.message}>
      <RowGroup>
        {houseIds.map((houseId) => (
          <ExemptHouseRow
            key={houseId}
            houseId={houseId}
            onRemove={() => onChange(houseIds.filter((id) => id !== houseId))}
          />
        ))}
        <Row icon={Plus} title={addLabel} onPress={() => setIsChoosing(true)} />
      </RowGroup>
      {isChoosing && (
        <HousePickerSheet
          title={addLabel}
          onSelect={({ id }) => onChange([...new Set([...houseIds, id])])}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
