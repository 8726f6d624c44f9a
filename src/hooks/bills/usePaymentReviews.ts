import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listPaymentReviews, resolvePaymentReview } from '@/http/generated/api';
import { resolvePaymentReviewBody } from '@/http/generated/validation';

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
    successMessage: t('bills.reviews.done'),
    onSuccess,
  });
}
