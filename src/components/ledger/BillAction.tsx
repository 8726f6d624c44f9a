import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';

import { ManualPaymentButton } from '@/components/payments/ManualPaymentButton';
import { Button } from '@/components/ui/actions/Button';
import { getUnpaidAmount, isBillOpen } from '@/domain/bills/billRules';
import { useIsOffice } from '@/hooks/useSession';
import type { BillResponse } from '@/http/generated/api.schemas';

import { HouseholdBillAction } from './HouseholdBillAction';

/** The footer of a bill that is open or has a payment. */
export function BillAction({ bill }: { bill: BillResponse }) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const amount = getUnpaidAmount(bill);

  if (!isBillOpen(bill)) {
    return (
      <Button
        label={t('bills.detail.viewConfirmation')}
        icon={FileCheck}
        onPress={() => router.push(`/payments/${bill.paymentId}`)}
      />
    );
  }
  if (isOffice) {
    return (
      <ManualPaymentButton account={{ houseId: bill.houseId }} billId={bill.id} amount={amount} />
    );
  }
  return <HouseholdBillAction bill={bill} />;
}
