import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AmountHeading } from '@/components/bills/AmountHeading';
import { getBillName, PAYMENT_STATUS_TONES } from '@/components/bills/billAppearance';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { PaymentResponse, PaymentStatus } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

const STATUS_ICONS: Record<PaymentStatus, LucideIcon> = {
  pending: Clock,
  expired: Clock,
  succeeded: CircleCheck,
  failed: CircleX,
  cancelled: CircleX,
  undone: Undo2,
};

export function PaymentReceipt({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { townName } = useUser();
  const tone = PAYMENT_STATUS_TONES[payment.status];

  // The receipt is shared as an image, in which a relative date would go out of date.
  function formatInstant(instant: string): string {
    return calendar.getMoment(instant).format('D MMMM YYYY, HH:mm');
  }

  const billAmount = payment.bills.reduce((total, bill) => total + bill.amount, 0);
  const debtAmount =
    payment.status === 'succeeded' ? payment.amount - billAmount - payment.creditAmount : 0;
  const date =
    payment.paidOn && payment.method !== 'online'
      ? calendar.getMoment(payment.paidOn).format('D MMMM YYYY')
      : formatInstant(payment.paidAt ?? payment.createdAt);

  return (
    <RowGroup>
      <AmountHeading
        tile={{ icon: STATUS_ICONS[payment.status], tone }}
        title={joinMeta(townName, t('common.house', { number: payment.houseNumber }))}
        amount={payment.amount}
        status={{ label: t(`bills.paymentStatuses.${payment.status}`), tone }}
      />
      {payment.bills.map((bill) => (
        <Row
          key={bill.id}
          title={getBillName(bill)}
          meta={calendar.formatMonth(bill.period)}
          trailing={<Text variant="label">{formatMoney(bill.amount)}</Text>}
        />
      ))}
      {debtAmount > 0 && (
        <DetailRow label={t('payments.payment.adjustments')} value={formatMoney(debtAmount)} />
      )}
      {payment.creditAmount > 0 && (
        <DetailRow label={t('payments.payment.credit')} value={formatMoney(payment.creditAmount)} />
      )}
      <DetailRow label={t('bills.fields.date')} value={date} />
      <DetailRow label={t('bills.fields.method')} value={t(`bills.methods.${payment.method}`)} />
      <DetailRow
        label={payment.method === 'online' ? t('bills.fields.payer') : t('bills.fields.recordedBy')}
        value={payment.createdByName}
      />
      {!!payment.transactionId && (
        <DetailRow label={t('bills.fields.transaction')} value={payment.transactionId} />
      )}
      {!!payment.note && <DetailRow label={t('bills.fields.note')} value={payment.note} />}
      {!!payment.undoneAt && (
        <DetailRow
          label={t('bills.paymentStatuses.undone')}
          value={`${payment.undoneByName}\n${formatInstant(payment.undoneAt)}`}
        />
      )}
    </RowGroup>
  );
}
