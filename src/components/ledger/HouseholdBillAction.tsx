import { useTranslation } from 'react-i18next';

import { BankAppButton } from '@/components/bankAccounts/BankAppButton';
import { PayButton } from '@/components/payments/PayButton';
import { getUnpaidAmount } from '@/domain/bills/billRules';
import { useBillOverview } from '@/hooks/bills/useBills';
import type { BillResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

/** Prefers the payment page, since a transfer pays the oldest debt and not a chosen bill. */
export function HouseholdBillAction({ bill }: { bill: BillResponse }) {
  const { t } = useTranslation();
  const { data: overview } = useBillOverview();
  const amount = getUnpaidAmount(bill);
  if (overview?.canPayByTransfer && !overview.canPayOnline) {
    return <BankAppButton amount={amount} />;
  }
  const isPending = bill.status === 'pending';
  return (
    <PayButton
      label={
        isPending
          ? t('payments.payAgain.action')
          : t('bills.payAmount', { amount: formatMoney(amount) })
      }
      variant={isPending ? 'outline' : 'primary'}
      request={{ billIds: [bill.id] }}
    />
  );
}
