import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useBillOverview, useHouseholdBills } from '@/hooks/bills/useBills';
import { useCalendar } from '@/hooks/useCalendar';

import { AmountCardSkeleton } from './AmountCardSkeleton';
import { AmountDueCard } from './AmountDueCard';
import { BillRow } from './BillRow';

/** A household's bills. */
export function PaymentsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const billsQuery = useHouseholdBills();
  const overviewQuery = useBillOverview();
  return (
    <StackScreen
      title={t('bills.paymentsTitle')}
      offlineMessage={t('bills.offline')}
      action={
        <IconButton icon={Gauge} label={t('bills.meters')} onPress={() => router.push('/meters')} />
      }
    >
      <PagedList
        query={billsQuery}
        onRefresh={() => Promise.all([billsQuery.refetch(), overviewQuery.refetch()])}
        header={
          !!billsQuery.data?.length && (
            <QueryView query={overviewQuery} skeleton={<AmountCardSkeleton />}>
              {(overview) => <AmountDueCard overview={overview} />}
            </QueryView>
          )
        }
        skeleton={
          <>
            <AmountCardSkeleton />
            <RowsSkeleton />
          </>
        }
        getSectionLabel={(bill) => calendar.formatMonth(bill.period)}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('bills.empty.title')}
            message={t('bills.empty.household')}
          />
        }
      />
    </StackScreen>
  );
}
