import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { useBillTotals, useTownBills } from '@/hooks/bills/useBills';
import type { BillStatus } from '@/http/generated/api.schemas';

import { AmountCardSkeleton } from './AmountCardSkeleton';
import { BillRow } from './BillRow';
import { MonthTotalsCard } from './MonthTotalsCard';
import { TownBillLinks } from './TownBillLinks';

const STATUSES: BillStatus[] = ['unpaid', 'overdue', 'pending', 'paid', 'void'];

interface TownBillListProps {
  latestPeriod: string;
  reviewCount: number;
}

/** The totals and bills of one month. */
export function TownBillList({ latestPeriod, reviewCount }: TownBillListProps) {
  const { t } = useTranslation();
  const [selectedPeriod, setSelectedPeriod] = useState<string>();
  const [status, setStatus] = useState<BillStatus>();
  const period = selectedPeriod ?? latestPeriod;
  const totalsQuery = useBillTotals(selectedPeriod);
  const billsQuery = useTownBills({ period, status });
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`bills.statuses.${value}`) })),
  ];

  return (
    <PagedList
      query={billsQuery}
      onRefresh={() => Promise.all([billsQuery.refetch(), totalsQuery.refetch()])}
      header={
        <>
          <MonthStepper month={period} onChange={setSelectedPeriod} />
          <QueryView query={totalsQuery} skeleton={<AmountCardSkeleton />}>
            {(totals) => totals.billCount > 0 && <MonthTotalsCard totals={totals} />}
          </QueryView>
          <TownBillLinks period={period} reviewCount={reviewCount} />
          <ChipBar options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      renderItem={(bill) => <BillRow bill={bill} showsHouse />}
      empty={
        <EmptyState
          icon={ReceiptText}
          title={status ? t('bills.empty.filteredTitle') : t('bills.empty.title')}
          message={status ? t('bills.empty.filtered') : t('bills.empty.town')}
        />
      }
    />
  );
}
