import { useTranslation } from 'react-i18next';

import { AmountCardSkeleton } from '@/components/bills/AmountCardSkeleton';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useAccountRef, useHouseAccount } from '@/hooks/ledger/useAccount';

import { HouseAccount } from './HouseAccount';

/** One account of a house, for the office. */
export function HouseBillsScreen() {
  const { t } = useTranslation();
  const query = useHouseAccount(useAccountRef());
  const skeleton = (
    <>
      <AmountCardSkeleton />
      <RowsSkeleton />
    </>
  );
  return (
    <QueryScreen title={t('bills.title')} query={query} skeleton={skeleton}>
      {(account) => <HouseAccount account={account} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
