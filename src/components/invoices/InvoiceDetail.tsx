import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { AmountHeading } from '@/components/bills/AmountHeading';
import { BalanceRow } from '@/components/bills/BalanceRow';
import { getBillName, getCreditName, UTILITY_TILES } from '@/components/bills/billAppearance';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useCalendar } from '@/hooks/useCalendar';
import type { InvoiceResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

export function InvoiceDetail({ invoice }: { invoice: InvoiceResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { billedAmount, paidAmount, otherAmount } = invoice;
  const isPaid = paidAmount === billedAmount;
  const openLabel = t(paidAmount > 0 ? 'invoices.partlyPaid' : 'bills.statuses.unpaid');
  return (
    <>
      <RowGroup>
        <AmountHeading
          tile={{ icon: ReceiptText, tone: 'neutral' }}
          title={joinMeta(
            calendar.formatMonth(invoice.period),
            t('common.house', { number: invoice.houseNumber }),
          )}
          amount={billedAmount}
          status={
            isPaid
              ? { label: t('bills.statuses.paid'), tone: 'success' }
              : { label: openLabel, tone: 'neutral' }
          }
        />
        {invoice.lines.map((line) => (
          <Row
            key={line.id}
            {...UTILITY_TILES[line.utility]}
            title={getBillName(line)}
            meta={t('bills.statusNotes.unpaid', { date: calendar.formatDate(line.dueDate) })}
            trailing={<Text variant="label">{formatMoney(line.amount)}</Text>}
            onPress={() => router.push(`/bills/${line.id}`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {invoice.payments.map((payment) => (
          <Row
            key={payment.id}
            title={getCreditName(payment)}
            meta={calendar.formatDate(payment.date)}
            trailing={
              <Text variant="label" color="success">
                {formatMoney(-payment.amount)}
              </Text>
            }
            onPress={payment.method ? () => router.push(`/payments/${payment.id}`) : undefined}
          />
        ))}
        {otherAmount > 0 && (
          <DetailRow label={t('invoices.otherMonths')} value={formatMoney(otherAmount)} />
        )}
        <BalanceRow balance={invoice.balance} />
      </RowGroup>
    </>
  );
}
