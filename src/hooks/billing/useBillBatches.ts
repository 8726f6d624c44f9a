import { useTranslation } from 'react-i18next';

import { UPLOAD_TIMEOUT_MS } from '@/constants/limits';
import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  getBillBatch,
  listBillBatches,
  undoBillBatch,
  updateBillBatch,
} from '@/http/generated/api';
import type { BillBatchResponse } from '@/http/generated/api.schemas';
import { updateBillBatchBody } from '@/http/generated/validation';

const LONG_REQUEST = { timeout: UPLOAD_TIMEOUT_MS };

export function useBillBatches() {
  return usePagedQuery({
    queryKey: ['bills', 'batches'],
    fetchPage: (page) => listBillBatches(page),
  });
}

export function useBillBatch(batchId: string) {
  return useScreenQuery({
    queryKey: ['bills', 'batch', batchId],
    queryFn: () => getBillBatch(batchId),
  });
}

export function useUndoBillBatch(batchId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => undoBillBatch(batchId, LONG_REQUEST),
    invalidates: [...BILL_RESOURCES, 'meters'],
    successMessage: t('billing.batch.undone'),
  });
}

export function useBatchDueDateForm({ id, dueDate }: BillBatchResponse, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: updateBillBatchBody,
    defaultValues: { dueDate },
    submit: (values) => updateBillBatch(id, { dueDate: values.dueDate }, LONG_REQUEST),
    invalidates: BILL_RESOURCES,
    successMessage: t('common.saved'),
    onSuccess,
  });
}
