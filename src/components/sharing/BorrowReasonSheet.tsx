import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useBorrowReasonForm } from '@/hooks/sharing/useBorrows';
import { setBorrowStatusBodyReasonMaxOne } from '@/http/generated/validation';

const STATUS_BY_ACTION = { reject: 'rejected', cancel: 'cancelled' } as const;

export type ReasonAction = keyof typeof STATUS_BY_ACTION;

interface BorrowReasonSheetProps {
  borrowId: string;
  action: ReasonAction;
  onClose: () => void;
}

export function BorrowReasonSheet({ borrowId, action, onClose }: BorrowReasonSheetProps) {
  const { t } = useTranslation();
  const form = useBorrowReasonForm(borrowId, STATUS_BY_ACTION[action], onClose);
  return (
    <FormSheet
      form={form}
      title={t(`sharing.actions.${action}Title`)}
      submitLabel={t(`sharing.actions.${action}`)}
      isDestructive
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('sharing.actions.reason')}
        hint={t('sharing.actions.reasonHint')}
        lengthLimit={setBorrowStatusBodyReasonMaxOne}
      />
    </FormSheet>
  );
}
