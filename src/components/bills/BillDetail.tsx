import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Notice } from '@/components/ui/states/Notice';
import { getUnpaidAmount, isBillOpen } from '@/domain/bills/billRules';
import type { Bill } from '@/hooks/bills/useBills';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { AmountHeading } from './AmountHeading';
import {
  BILL_STATUS_TONES,
  getBillName,
  PAYMENT_STATUS_TONES,
  UTILITY_TILES,
} from './billAppearance';
import { BillCalculation } from './BillCalculation';

export function BillDetail({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isPartlyPaid = isBillOpen(bill) && bill.paidAmount > 0;
  return (
    <>
      <Card className="p-0">
        <AmountHeading
          tile={UTILITY_TILES[bill.utility]}
          title={getBillName(bill)}
          amount={bill.amount}
          status={{
            label: t(`bills.statuses.${bill.status}`),
            tone: BILL_STATUS_TONES[bill.status],
          }}
        />
      </Card>
      {!!bill.pendingUntil && (
        <Notice
          icon={Clock}
          tone="info"
          message={t('bills.detail.pending', {
            date: calendar.formatDate(bill.pendingUntil),
            time: calendar.formatTime(bill.pendingUntil),
          })}
        />
      )}
      {!!bill.voidedAt && (
        <Notice
          icon={Ban}
          title={t('bills.void.done')}
          message={joinMeta(bill.voidedByName, calendar.formatDateTime(bill.voidedAt))}
        />
      )}
      <RowGroup>
        {isPartlyPaid && (
          <DetailRow label={t('bills.fields.paidAmount')} value={formatMoney(bill.paidAmount)} />
        )}
        {isPartlyPaid && (
          <DetailRow
            label={t('bills.fields.unpaidAmount')}
            value={formatMoney(getUnpaidAmount(bill))}
          />
        )}
        <DetailRow label={t('bills.fields.period')} value={calendar.formatMonth(bill.period)} />
        <DetailRow label={t('bills.fields.dueDate')} value={calendar.formatDate(bill.dueDate)} />
        {!!bill.paidAt && (
          <DetailRow
            label={t('bills.fields.paidAt')}
            value={calendar.formatDateTime(bill.paidAt)}
          />
        )}
        <DetailRow label={t('bills.fields.house')} value={bill.houseNumber} />
        {!!bill.accountNumber && (
          <DetailRow label={t('bills.fields.account')} value={bill.accountNumber} />
        )}
      </RowGroup>
      <BillCalculation bill={bill} />
      <RowGroup label={t('bills.detail.payments')}>
        {bill.payments?.map((payment) => (
          <Row
            key={payment.id}
            title={joinMeta(
              t(`bills.methods.${payment.method}`),
              payment.appliedAmount > 0 ? formatMoney(payment.appliedAmount) : null,
            )}
            meta={joinMeta(calendar.formatDateTime(payment.createdAt), payment.createdByName)}
            metaLines={2}
            trailing={
              <Badge
                label={t(`bills.paymentStatuses.${payment.status}`)}
                tone={PAYMENT_STATUS_TONES[payment.status]}
              />
            }
            onPress={() => router.push(`/payments/${payment.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
