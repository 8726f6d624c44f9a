import { useTranslation } from 'react-i18next';

import type { AccountRef } from '@/domain/bills/billRules';
import { AMOUNT_SCHEMA, BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/http/errors';
import {
  cancelPayment,
  createManualPayment,
  createPayment,
  getPayment,
  undoPayment,
} from '@/http/generated/api';
import type { ManualPaymentCreateMethod, PaymentCreate } from '@/http/generated/api.schemas';
import { createManualPaymentBody } from '@/http/generated/validation';
import { PERSISTED } from '@/http/queryClient';
import { showErrorToast } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';

export function usePayment(paymentId: string) {
  return useScreenQuery({
    queryKey: ['bills', 'payment', paymentId],
    queryFn: () => getPayment(paymentId),
    meta: PERSISTED,
  });
}

export type CheckoutRequest = Omit<PaymentCreate, 'clientId'>;

/** Starts an online payment and opens its page. Only the server's webhook credits the money. */
export function useCheckout(onStarted?: () => void) {
  const { t } = useTranslation();
  const { openBrowser } = useServices();
  const sendCreate = useIdempotentCreate();

  const { mutate, isPending } = useApiMutation({
    mutationFn: (request: CheckoutRequest) =>
      sendCreate({
        target: [request.billIds, request.amount],
        send: (clientId) => createPayment({ ...request, clientId }),
        isActive: ({ status }) => status !== 'cancelled',
      }),
    invalidates: BILL_RESOURCES,
    isSilent: true,
    onSuccess: ({ paymentUrl }) => {
      openBrowser(paymentUrl).catch(showErrorToast);
      onStarted?.();
    },
  });

  function confirmSecondAttempt(request: CheckoutRequest): void {
    showConfirmation({
      title: t('payments.payAgain.title'),
      message: t('payments.payAgain.message'),
      confirmLabel: t('payments.payAgain.confirm'),
      cancelLabel: t('payments.payAgain.cancel'),
      requiresNetwork: true,
      onConfirm: () => startPayment({ ...request, isConfirmed: true }),
    });
  }

  function startPayment(request: CheckoutRequest): void {
    mutate(request, {
      onError: (error) =>
        error instanceof ApiError && error.code === 'payment_pending'
          ? confirmSecondAttempt(request)
          : showErrorToast(error),
    });
  }

  return { startPayment, isPending };
}

export function useCancelPayments() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (paymentIds: string[]) => Promise.all(paymentIds.map((id) => cancelPayment(id))),
    invalidates: BILL_RESOURCES,
    successMessage: t('payments.pending.cancelled'),
  });
}

export interface ManualPaymentDraft {
  account: AccountRef;
  /** Is paid before the oldest debt. */
  billId?: string;
  /** Fills the amount field if it is positive. */
  amount: number;
}

const manualPaymentSchema = createManualPaymentBody.extend({ amount: AMOUNT_SCHEMA });

export function useManualPaymentForm(draft: ManualPaymentDraft, onSuccess: () => void) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const billIds = draft.billId ? [draft.billId] : [];
  return useApiForm({
    schema: manualPaymentSchema,
    defaultValues: {
      amount: draft.amount > 0 ? draft.amount : null,
      method: 'cash' as ManualPaymentCreateMethod,
      paidOn: calendar.getDay(),
      note: '',
    },
    submit: (values) => createManualPayment({ ...draft.account, ...values, billIds }),
    invalidates: BILL_RESOURCES,
    successMessage: t('payments.manualPayment.done'),
    onSuccess,
  });
}

export function useUndoPayment(paymentId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => undoPayment(paymentId),
    invalidates: BILL_RESOURCES,
    successMessage: t('payments.undo.done'),
  });
}
