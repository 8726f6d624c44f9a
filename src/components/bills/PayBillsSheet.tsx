import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { sumAmounts } from '@/domain/bills/billRules';
import { useOpenBills } from '@/hooks/bills/useBills';
import { useBillSelection } from '@/hooks/bills/useBillSelection';
import { useCheckout } from '@/hooks/bills/usePayments';
import { formatMoney } from '@/utils/money';

import { BillChecklist } from './BillChecklist';

export function PayBillsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const billsQuery = useOpenBills();
  const selection = useBillSelection(billsQuery.data ?? []);
  const checkout = useCheckout(onClose);
  const { selectedBills } = selection;
  return (
    <Sheet title={t('bills.overview.chooseBills')} requiresNetwork onClose={onClose}>
      <QueryView query={billsQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {(bills) => <BillChecklist bills={bills} selection={selection} />}
      </QueryView>
      <Button
        label={t('bills.payAmount', { amount: formatMoney(sumAmounts(selectedBills)) })}
        onPress={() => checkout.payBills(selectedBills)}
        isDisabled={selectedBills.length === 0}
        isLoading={checkout.isPending}
        requiresNetwork
      />
    </Sheet>
  );
}
