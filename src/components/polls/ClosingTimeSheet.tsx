import { useTranslation } from 'react-i18next';

import { InstantField } from '@/components/ui/fields/InstantField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useClosingTimeForm } from '@/hooks/polls/usePolls';
import { useCalendar } from '@/hooks/useCalendar';
import type { PollResponse } from '@/http/generated/api.schemas';

export function ClosingTimeSheet({ poll, onClose }: { poll: PollResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useClosingTimeForm(poll, onClose);
  return (
    <FormSheet
      title={t('polls.reschedule')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <InstantField
        control={form.control}
        name="closesAt"
        label={t('polls.closes')}
        minDay={calendar.getDay()}
      />
    </FormSheet>
  );
}
