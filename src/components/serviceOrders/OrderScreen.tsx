import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { isOrderOpen, useOrder } from '@/hooks/serviceOrders/useOrders';
import { useRouteId } from '@/hooks/useRouteId';
import { useUser } from '@/hooks/useSession';

import { HouseholdOrderActions } from './HouseholdOrderActions';
import { OrderActions } from './OrderActions';
import { OrderDetail } from './OrderDetail';

export function OrderScreen() {
  const { t } = useTranslation();
  const query = useOrder(useRouteId());
  const Actions = useUser().houseId ? HouseholdOrderActions : OrderActions;
  return (
    <QueryScreen title={t('serviceOrders.order')} query={query}>
      {(order) => (
        <StackScreen
          title={t('serviceOrders.order')}
          footer={isOrderOpen(order) && <Actions order={order} />}
        >
          <ScrollContent onRefresh={query.refetch}>
            <OrderDetail order={order} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
