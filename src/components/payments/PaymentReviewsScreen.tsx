import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { DetailSkeleton } from '@/components/ui/states/DetailSkeleton';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { usePaymentReviews } from '@/hooks/payments/usePaymentReviews';
import type { PaymentReviewResponse } from '@/http/generated/api.schemas';

import { PaymentReviewCard } from './PaymentReviewCard';
import { ReviewCreditSheet } from './ReviewCreditSheet';
import { ReviewResolutionSheet } from './ReviewResolutionSheet';

export function PaymentReviewsScreen() {
  const { t } = useTranslation();
  const [isResolved, setIsResolved] = useState(false);
  const [resolvingId, setResolvingId] = useState<string>();
  const [creditedReview, setCreditedReview] = useState<PaymentReviewResponse>();
  const query = usePaymentReviews(isResolved);
  const filterOptions = [
    { value: false, label: t('payments.reviews.open') },
    { value: true, label: t('payments.reviews.resolved') },
  ];
  return (
    <StackScreen title={t('payments.reviews.title')}>
      <PagedList
        query={query}
        layout="cards"
        skeleton={<DetailSkeleton />}
        header={
          <SegmentedControl options={filterOptions} value={isResolved} onChange={setIsResolved} />
        }
        renderItem={(review) => (
          <PaymentReviewCard
            review={review}
            onCredit={() => setCreditedReview(review)}
            onResolve={() => setResolvingId(review.id)}
          />
        )}
        empty={
          <EmptyState
            icon={ListChecks}
            title={t('payments.reviews.emptyTitle')}
            message={
              isResolved ? t('payments.reviews.emptyResolved') : t('payments.reviews.emptyOpen')
            }
          />
        }
      />
      {!!resolvingId && (
        <ReviewResolutionSheet reviewId={resolvingId} onClose={() => setResolvingId(undefined)} />
      )}
      {creditedReview && (
        <ReviewCreditSheet review={creditedReview} onClose={() => setCreditedReview(undefined)} />
      )}
    </StackScreen>
  );
}
