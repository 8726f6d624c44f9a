import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBillName } from '@/components/bills/billAppearance';
import { openHouseBills } from '@/components/bills/openHouseBills';
import { Button } from '@/components/ui/actions/Button';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useCalendar } from '@/hooks/useCalendar';
import type { PaymentReviewResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

interface PaymentReviewCardProps {
  review: PaymentReviewResponse;
  onCredit: () => void;
  onResolve: () => void;
}

function formatReportedAmount(amount: number, currency: string | null): string {
  return currency === 'UAH'
    ? formatMoney(amount)
    : formatMoney(amount).replace('₴', () => currency ?? '');
}

export function PaymentReviewCard({ review, onCredit, onResolve }: PaymentReviewCardProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { reason, amount, expectedAmount, houseId, resolvedAt } = review;
  return (
    <RowGroup>
      <Row
        icon={resolvedAt ? CircleCheck : TriangleAlert}
        tone={resolvedAt ? 'success' : 'warning'}
        title={t(`payments.reviews.reasons.${reason}`)}
        meta={calendar.formatDateTime(review.createdAt)}
      />
      {amount !== null && (
        <DetailRow
          label={t('payments.reviews.received')}
          value={formatReportedAmount(amount, review.currency)}
        />
      )}
      {expectedAmount !== null && (
        <DetailRow label={t('payments.reviews.expected')} value={formatMoney(expectedAmount)} />
      )}
      <DetailRow
        label={t('bills.fields.transaction')}
        value={review.transactionId ?? review.reportedPaymentId}
      />
      {!!houseId && (
        <Row
          title={t('common.house', { number: review.houseNumber })}
          meta={review.bills.map(getBillName).join(', ')}
          metaLines={2}
          onPress={() => openHouseBills(houseId)}
        />
      )}
      {resolvedAt ? (
        <Row
          title={review.resolutionNote ?? t('payments.reviews.done')}
          meta={joinMeta(review.resolvedByName, calendar.formatDateTime(resolvedAt))}
        />
      ) : (
        <View className="gap-3 p-4">
          <Text variant="meta" color="muted">
            {t(`payments.reviews.hints.${reason}`)}
          </Text>
          <Button
            label={t('payments.reviews.credit')}
            isCompact
            onPress={onCredit}
            requiresNetwork
          />
          <Button
            label={t('payments.reviews.resolve')}
            variant="secondary"
            isCompact
            onPress={onResolve}
            requiresNetwork
          />
        </View>
      )}
    </RowGroup>
  );
}
