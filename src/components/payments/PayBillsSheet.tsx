import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/overlays/Sheet';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { sumUnpaidAmounts } from '@/domain/bills/billRules';
import { useOpenBills } from '@/hooks/bills/useBills';
import { useBillSelection } from '@/hooks/payments/useBillSelection';
import { formatMoney } from '@/utils/money';

import { BillChecklist } from './BillChecklist';
import { PayButton } from './PayButton';

export function PayBillsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const billsQuery = useOpenBills();
  const selection = useBillSelection(billsQuery.data ?? []);
  const { selectedBills } = selection;
  return (
    <Sheet title={t('ledger.overview.chooseBills')} requiresNetwork onClose={onClose}>
      <QueryView query={billsQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {(bills) => <BillChecklist bills={bills} selection={selection} />}
      </QueryView>
      <PayButton
        label={t('bills.payAmount', { amount: formatMoney(sumUnpaidAmounts(selectedBills)) })}
        request={{ billIds: selectedBills.map(({ id }) => id) }}
        isDisabled={selectedBills.length === 0}
        onStarted={onClose}
      />
    </Sheet>
  );
}
