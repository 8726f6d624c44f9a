import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { useCancelPayments } from '@/hooks/payments/usePayments';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsOffice } from '@/hooks/useSession';
import type { CheckoutSummary } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';

/** Shows the latest of the open checkouts `payments`, and offers to cancel them all. */
export function PendingPaymentNotice({ payments }: { payments: CheckoutSummary[] }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOffice = useIsOffice();
  const cancellation = useCancelPayments();
  const [latest] = payments;
  if (!latest) {
    return null;
  }
  const startedAt = calendar.formatDateTime(latest.createdAt);

  function confirmCancellation(): void {
    showConfirmation({
      title: t('payments.pending.cancelTitle'),
      message: t('payments.pending.cancelMessage', { startedAt }),
      confirmLabel: t('payments.pending.cancel'),
      cancelLabel: t('payments.payAgain.cancel'),
      requiresNetwork: true,
      onConfirm: () => cancellation.mutate(payments.map(({ id }) => id)),
    });
  }

  return (
    <Notice
      icon={Clock}
      tone="info"
      title={t('payments.pending.title', { amount: formatMoney(latest.amount) })}
      message={isOffice ? startedAt : t('payments.pending.warning')}
      onPress={confirmCancellation}
    />
  );
}
