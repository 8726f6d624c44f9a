import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { isBillOpen } from '@/domain/bills/billRules';
import { useCheckout } from '@/hooks/bills/usePayments';
import { useIsManager } from '@/hooks/useSession';
import type { BillResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

import { ManualPaymentButton } from './ManualPaymentButton';

/** The footer of a bill that is not void. */
export function BillAction({ bill }: { bill: BillResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const checkout = useCheckout();

  if (!isBillOpen(bill)) {
    return (
      <Button
        label={t('bills.detail.viewConfirmation')}
        icon={FileCheck}
        onPress={() => router.push(`/payments/${bill.paymentId}`)}
      />
    );
  }
  if (isManager) {
    return <ManualPaymentButton bills={[bill]} />;
  }
  const isPending = bill.status === 'pending';
  return (
    <Button
      label={
        isPending
          ? t('bills.payAgain.action')
          : t('bills.payAmount', { amount: formatMoney(bill.amount) })
      }
      variant={isPending ? 'outline' : 'primary'}
      onPress={() => checkout.payBills([bill])}
      isLoading={checkout.isPending}
      requiresNetwork
    />
  );
}
