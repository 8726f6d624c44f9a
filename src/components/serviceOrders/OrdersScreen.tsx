import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { type OrderFilter, useOrders } from '@/hooks/serviceOrders/useOrders';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';

import { OrderRow } from './OrderRow';

type ListedFilter = Exclude<OrderFilter, 'assigned'>;

export function OrdersScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const [filter, setFilter] = useState<ListedFilter>('open');
  const orders = useOrders(filter);
  const filters: ListedFilter[] = isManager ? ['open', 'new', 'past'] : ['open', 'past'];

  return (
    <StackScreen title={t(`serviceOrders.tiles.${isManager ? 'manager' : 'household'}.orders`)}>
      <PagedList
        query={orders}
        renderItem={(order) => <OrderRow order={order} />}
        getSectionLabel={(order) => calendar.formatDay(order.slotStart)}
        header={
          <SegmentedControl
            value={filter}
            onChange={setFilter}
            options={filters.map((value) => ({
              value,
              label: t(`serviceOrders.filters.${value}`),
            }))}
          />
        }
        empty={
          <EmptyState
            icon={Package}
            title={t(`serviceOrders.empty.${filter}.title`)}
            message={t(`serviceOrders.empty.${filter}.message`)}
            action={
              !isManager && {
                label: t('serviceOrders.browse'),
                onPress: () => router.push('/catalogue'),
              }
            }
          />
        }
      />
    </StackScreen>
  );
}
