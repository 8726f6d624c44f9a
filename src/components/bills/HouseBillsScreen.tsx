import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { sumAmounts } from '@/domain/bills/billRules';
import { useOpenBills, useTownBills } from '@/hooks/bills/useBills';
import { useHouse } from '@/hooks/households/useHouses';
import { useCalendar } from '@/hooks/useCalendar';

import { AmountCard } from './AmountCard';
import { BillRow } from './BillRow';
import { ManualPaymentButton } from './ManualPaymentButton';

/** One house's bills of every month, for a manager. */
export function HouseBillsScreen({ houseId }: { houseId: string }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const house = useHouse(encodeURIComponent(houseId)).data;
  const billsQuery = useTownBills({ houseId });
  const openBillsQuery = useOpenBills(houseId);
  const openBills = openBillsQuery.data;
  const createAction = {
    label: t('bills.form.newTitle'),
    icon: Plus,
    onPress: () => router.push({ pathname: '/bills/new', params: { houseId } }),
    requiresNetwork: true,
  };

  return (
    <StackScreen
      title={house ? t('bills.houseTitle', { number: house.number }) : t('bills.title')}
      action={<IconButton {...createAction} />}
      footer={!!openBills?.length && <ManualPaymentButton bills={openBills} />}
    >
      <PagedList
        query={billsQuery}
        onRefresh={() => Promise.all([billsQuery.refetch(), openBillsQuery.refetch()])}
        header={
          !!openBills?.length && (
            <AmountCard label={t('bills.debtors.debt')} amount={sumAmounts(openBills)} />
          )
        }
        getSectionLabel={(bill) => calendar.formatMonth(bill.period)}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('bills.empty.title')}
            message={t('bills.empty.house')}
            action={createAction}
          />
        }
      />
    </StackScreen>
  );
}
