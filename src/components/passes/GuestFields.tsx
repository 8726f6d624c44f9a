import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { createPassBodyGuestNameMax } from '@/http/generated/validation';

import { PlateField } from './PlateField';

interface GuestValues {
  guestName: string | null;
  plate: string | null;
}

export function GuestFields<Values extends GuestValues>({ control }: { control: Control<Values> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={'guestName' as Path<Values>}
        label={t('passes.form.guestName')}
        placeholder={t('passes.form.guestNamePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        lengthLimit={createPassBodyGuestNameMax}
      />
      <PlateField control={control} name={'plate' as Path<Values>} label={t('passes.form.plate')} />
    </>
  );
}
