import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/fields/PickerField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { REMINDER_OFF, useReminderForm } from '@/hooks/meters/useMeterReport';
import type { MeterSettings } from '@/http/generated/api.schemas';
import { updateMeterSettingsBodyReminderDayMaxOne } from '@/http/generated/validation';

const DAYS = Array.from({ length: updateMeterSettingsBodyReminderDayMaxOne }, (_item, index) =>
  String(index + 1),
);

interface ReminderSheetProps {
  settings: MeterSettings;
  onClose: () => void;
}

export function ReminderSheet({ settings, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const form = useReminderForm(settings, onClose);
  return (
    <FormSheet
      form={form}
      title={t('meters.reminder.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <PickerField
        control={form.control}
        name="day"
        label={t('meters.reminder.day')}
        hint={t('meters.reminder.hint')}
        options={[
          { value: REMINDER_OFF, label: t('meters.reminder.off') },
          ...DAYS.map((day) => ({ value: day, label: t('meters.reminder.onDay', { day }) })),
        ]}
      />
    </FormSheet>
  );
}
