import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { createManualPayment, createPayment, getPayment, undoPayment } from '@/http/generated/api';
import type { BillResponse, ManualPaymentCreateMethod } from '@/http/generated/api.schemas';
import { createManualPaymentBody } from '@/http/generated/validation';
import { PERSISTED } from '@/http/queryClient';
import { showErrorToast } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';
import { showToast } from '@/stores/useToastStore';

import { BILL_RESOURCES } from './useBills';

export function usePayment(paymentId: string) {
  return useScreenQuery({
    queryKey: ['bills', 'payment', paymentId],
    queryFn: () => getPayment(paymentId),
    meta: PERSISTED,
  });
}

/** Starts an online payment and opens its page. Only the server's webhook makes the bills paid. */
export function useCheckout(onStarted?: () => void) {
  const { t } = useTranslation();
  const { openBrowser } = useServices();
  const sendCreate = useIdempotentCreate();

  const { mutate: startPayment, isPending } = useApiMutation({
    mutationFn: (billIds: string[]) =>
      sendCreate({ target: billIds, send: (clientId) => createPayment({ billIds, clientId }) }),
    invalidates: BILL_RESOURCES,
    onSuccess: ({ paymentUrl }) => {
      openBrowser(paymentUrl).catch(showErrorToast);
      onStarted?.();
    },
  });

  /** Asks for confirmation first if any of `bills` is pending. */
  function payBills(bills: BillResponse[]): void {
    const billIds = bills.map((bill) => bill.id);
    if (bills.some((bill) => bill.status === 'pending')) {
      showConfirmation({
        title: t('bills.payAgain.title'),
        message: t('bills.payAgain.message'),
        confirmLabel: t('bills.payAgain.confirm'),
        cancelLabel: t('bills.payAgain.cancel'),
        requiresNetwork: true,
        onConfirm: () => startPayment(billIds),
      });
    } else {
      startPayment(billIds);
    }
  }

  return { startPayment, payBills, isPending };
}

export function useManualPaymentForm(bills: BillResponse[], onSuccess: () => void) {
  const { t } = useTranslation();
  const billIds = bills.map((bill) => bill.id);
  const form = useApiForm({
    schema: createManualPaymentBody.omit({ billIds: true }),
    defaultValues: { method: 'cash' as ManualPaymentCreateMethod, note: '' },
    target: billIds,
    submit: (fields) => createManualPayment({ ...fields, billIds }),
    invalidates: BILL_RESOURCES,
    successMessage: t('bills.manualPayment.done'),
    onSuccess,
  });
  return {
    ...form,
    submitForm: () =>
      billIds.length > 0 ? form.submitForm() : showToast(t('bills.manualPayment.noBills'), 'error'),
  };
}

export function useUndoPayment(paymentId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => undoPayment(paymentId),
    invalidates: BILL_RESOURCES,
    successMessage: t('bills.undo.done'),
  });
}
