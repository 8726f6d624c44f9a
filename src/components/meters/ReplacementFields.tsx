import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import type { ReadingValues } from '@/hooks/meters/useReadingForm';
import { joinMeta } from '@/utils/text';

const FIELDS = [
  { name: 'oldFinalValue', text: 'oldFinal', zone: 'day' },
  { name: 'oldFinalNightValue', text: 'oldFinal', zone: 'night' },
  { name: 'newInitialValue', text: 'newInitial', zone: 'day' },
  { name: 'newInitialNightValue', text: 'newInitial', zone: 'night' },
] as const;

interface ReplacementFieldsProps {
  control: Control<ReadingValues>;
  hasNightZone: boolean;
}

export function ReplacementFields({ control, hasNightZone }: ReplacementFieldsProps) {
  const { t } = useTranslation();
  return FIELDS.filter(({ zone }) => hasNightZone || zone === 'day').map(({ name, text, zone }) => (
    <TextField
      key={name}
      control={control}
      name={name}
      label={joinMeta(t(`meters.reading.${text}`), hasNightZone && t(`meters.zones.${zone}`))}
      hint={t(`meters.reading.${text}Hint`)}
      inputMode="decimal"
    />
  ));
}
