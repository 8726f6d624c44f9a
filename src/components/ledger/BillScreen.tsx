import { useTranslation } from 'react-i18next';

import { AuditTrail } from '@/components/audit/AuditTrail';
import { AmountDetailSkeleton } from '@/components/bills/AmountDetailSkeleton';
import { BillDetail } from '@/components/bills/BillDetail';
import { BillMenuButton } from '@/components/bills/BillMenuButton';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { isBillOpen } from '@/domain/bills/billRules';
import { useBill } from '@/hooks/bills/useBills';
import { useRouteId } from '@/hooks/useRouteId';
import { useIsOffice } from '@/hooks/useSession';

import { BillAction } from './BillAction';

export function BillScreen() {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const query = useBill(useRouteId());
  return (
    <QueryScreen title={t('bills.detail.title')} query={query} skeleton={<AmountDetailSkeleton />}>
      {(bill) => (
        <StackScreen
          title={t('bills.detail.title')}
          offlineMessage={isOffice ? undefined : t('bills.offline')}
          action={isOffice && <BillMenuButton bill={bill} />}
          footer={(isBillOpen(bill) || !!bill.paymentId) && <BillAction bill={bill} />}
        >
          <ScrollContent onRefresh={query.refetch}>
            <BillDetail bill={bill} />
            <AuditTrail recordId={bill.id} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
