import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { AmountCardSkeleton } from '@/components/bills/AmountCardSkeleton';
import { BillRow } from '@/components/bills/BillRow';
import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useBillOverview, useHouseholdBills } from '@/hooks/bills/useBills';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoney } from '@/utils/money';

import { openStatement } from './accountRoutes';
import { AmountDueCard } from './AmountDueCard';
import { InvoiceLink } from './InvoiceLink';

/** A household's bills. */
export function PaymentsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const billsQuery = useHouseholdBills();
  const overviewQuery = useBillOverview();
  const hasHistory =
    !!billsQuery.data?.length || (!!billsQuery.data && !!overviewQuery.data?.balance);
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
          hasHistory && (
            <QueryView query={overviewQuery} skeleton={<AmountCardSkeleton />}>
              {(overview) => (
                <>
                  <AmountDueCard overview={overview} />
                  <RowGroup>
                    {overview.adjustmentAmount > 0 && (
                      <Row
                        icon={History}
                        tone="warning"
                        title={t('ledger.overview.earlierDebt')}
                        value={formatMoney(overview.adjustmentAmount)}
                        onPress={() => openStatement()}
                      />
                    )}
                  </RowGroup>
                </>
              )}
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
        renderSectionAction={(bill) => <InvoiceLink period={bill.period} />}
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
