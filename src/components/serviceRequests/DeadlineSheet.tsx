import { useTranslation } from 'react-i18next';

import { InstantField } from '@/components/ui/fields/InstantField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useDeadlineForm } from '@/hooks/serviceRequests/useRequestChanges';
import { useCalendar } from '@/hooks/useCalendar';
import type { RequestResponse } from '@/http/generated/api.schemas';
import { moveRequestDeadlineBodyReasonMax } from '@/http/generated/validation';

interface DeadlineSheetProps {
  request: RequestResponse;
  onClose: () => void;
}

export function DeadlineSheet({ request, onClose }: DeadlineSheetProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useDeadlineForm(request, onClose);
  return (
    <FormSheet
      form={form}
      title={t('serviceRequests.actions.moveDeadline')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <InstantField
        control={form.control}
        name="dueAt"
        label={t('serviceRequests.deadline.label')}
        minDay={calendar.getDay()}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('serviceRequests.deadline.reason')}
        hint={t('serviceRequests.deadline.reasonHint')}
        lengthLimit={moveRequestDeadlineBodyReasonMax}
      />
    </FormSheet>
  );
}
