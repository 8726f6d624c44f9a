import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useEditMeterForm } from '@/hooks/meters/useMeters';
import type { MeterResponse } from '@/http/generated/api.schemas';
import { updateMeterBodyNameMaxOne } from '@/http/generated/validation';

export function EditMeterSheet({ meter, onClose }: { meter: MeterResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useEditMeterForm(meter, onClose);
  return (
    <FormSheet
      form={form}
      title={t('meters.meter.edit')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('meters.meter.name')}
        placeholder={t('meters.meter.namePlaceholder')}
        lengthLimit={updateMeterBodyNameMaxOne}
      />
      <TextField
        control={form.control}
        name="serialNumber"
        label={t('meters.meter.serialNumber')}
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="initialValue"
        label={t(`meters.meter.${meter.hasNightZone ? 'initialDayValue' : 'initialValue'}`)}
        hint={t('meters.meter.initialValueHint')}
        inputMode="decimal"
      />
      {meter.hasNightZone && (
        <TextField
          control={form.control}
          name="initialNightValue"
          label={t('meters.meter.initialNightValue')}
          inputMode="decimal"
        />
      )}
    </FormSheet>
  );
}
