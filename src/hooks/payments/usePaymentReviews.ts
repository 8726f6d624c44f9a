import { useTranslation } from 'react-i18next';

import { AMOUNT_SCHEMA, BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useApiForm } from '@/hooks/useApiForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listPaymentReviews, resolvePaymentReview } from '@/http/generated/api';
import type { PaymentReviewResponse } from '@/http/generated/api.schemas';
import { createBillBody, resolvePaymentReviewBody } from '@/http/generated/validation';

export function usePaymentReviews(isResolved: boolean) {
  return usePagedQuery({
    queryKey: ['bills', 'reviews', { isResolved }],
    fetchPage: (page) => listPaymentReviews({ ...page, isResolved }),
  });
}

export function useReviewResolutionForm(reviewId: string, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: resolvePaymentReviewBody,
    defaultValues: { note: '' },
    submit: ({ note }) => resolvePaymentReview(reviewId, { note }),
    invalidates: ['bills', 'home'],
    successMessage: t('payments.reviews.done'),
    onSuccess,
  });
}

const creditSchema = createBillBody.pick({ houseId: true }).extend({ amount: AMOUNT_SCHEMA });

export function useReviewCreditForm(review: PaymentReviewResponse, onSuccess: () => void) {
  const { t } = useTranslation();
  const isInHryvnias = review.currency?.toUpperCase() === 'UAH';
  return useApiForm({
    schema: creditSchema,
    defaultValues: { houseId: review.houseId ?? '', amount: isInHryvnias ? review.amount : null },
    submit: ({ houseId, amount }) =>
      resolvePaymentReview(review.id, { credit: { houseId, amount: Number(amount) } }),
    invalidates: BILL_RESOURCES,
    successMessage: t('payments.manualPayment.done'),
    onSuccess,
  });
}
