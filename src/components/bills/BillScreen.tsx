import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useBill } from '@/hooks/bills/useBills';
import { useRouteId } from '@/hooks/useRouteId';
import { useIsManager } from '@/hooks/useSession';

import { AmountDetailSkeleton } from './AmountDetailSkeleton';
import { BillAction } from './BillAction';
import { BillDetail } from './BillDetail';
import { BillMenuButton } from './BillMenuButton';

export function BillScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const query = useBill(useRouteId());
  return (
    <QueryScreen title={t('bills.detail.title')} query={query} skeleton={<AmountDetailSkeleton />}>
      {(bill) => (
        <StackScreen
          title={t('bills.detail.title')}
          offlineMessage={isManager ? undefined : t('bills.offline')}
          action={isManager && <BillMenuButton bill={bill} />}
          footer={bill.status !== 'void' && <BillAction bill={bill} />}
        >
          <ScrollContent onRefresh={query.refetch}>
            <BillDetail bill={bill} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
