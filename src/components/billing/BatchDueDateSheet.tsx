import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/ui/fields/DayField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useBatchDueDateForm } from '@/hooks/billing/useBillBatches';
import type { BillBatchResponse } from '@/http/generated/api.schemas';

interface BatchDueDateSheetProps {
  batch: BillBatchResponse;
  onClose: () => void;
}

export function BatchDueDateSheet({ batch, onClose }: BatchDueDateSheetProps) {
  const { t } = useTranslation();
  const form = useBatchDueDateForm(batch, onClose);
  return (
    <FormSheet
      form={form}
      title={t('billing.batch.changeDueDate')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <DayField
        control={form.control}
        name="dueDate"
        label={t('bills.fields.dueDate')}
        hint={t('billing.batch.dueDateHint')}
      />
    </FormSheet>
  );
}
