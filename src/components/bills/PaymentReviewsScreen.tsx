import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { DetailSkeleton } from '@/components/ui/states/DetailSkeleton';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { usePaymentReviews } from '@/hooks/bills/usePaymentReviews';

import { PaymentReviewCard } from './PaymentReviewCard';
import { ReviewResolutionSheet } from './ReviewResolutionSheet';

export function PaymentReviewsScreen() {
  const { t } = useTranslation();
  const [isResolved, setIsResolved] = useState(false);
  const [resolvingId, setResolvingId] = useState<string>();
  const query = usePaymentReviews(isResolved);
  const filterOptions = [
    { value: false, label: t('bills.reviews.open') },
    { value: true, label: t('bills.reviews.resolved') },
  ];
  return (
    <StackScreen title={t('bills.reviews.title')}>
      <PagedList
        query={query}
        layout="cards"
        skeleton={<DetailSkeleton />}
        header={
          <SegmentedControl options={filterOptions} value={isResolved} onChange={setIsResolved} />
        }
        renderItem={(review) => (
          <PaymentReviewCard review={review} onResolve={() => setResolvingId(review.id)} />
        )}
        empty={
          <EmptyState
            icon={ListChecks}
            title={t('bills.reviews.emptyTitle')}
            message={isResolved ? t('bills.reviews.emptyResolved') : t('bills.reviews.emptyOpen')}
          />
        }
      />
      {!!resolvingId && (
        <ReviewResolutionSheet reviewId={resolvingId} onClose={() => setResolvingId(undefined)} />
      )}
    </StackScreen>
  );
}
