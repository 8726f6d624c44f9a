import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { SERVICE_APPEARANCE } from './appearance';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderRow({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const price = order.price === null ? t('serviceOrders.onRequest') : formatMoney(order.price);
  return (
    <Touchable
      onPress={() => router.push(`/orders/${order.id}`)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <IconTile {...SERVICE_APPEARANCE[order.serviceIcon]} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className="grow basis-36">
          <Text variant="label" numberOfLines={2}>
            {order.serviceName}
          </Text>
          <Text variant="meta" color="muted">
            {joinMeta(
              calendar.formatTime(order.slotStart),
              isManager ? t('common.house', { number: order.houseNumber }) : price,
            )}
          </Text>
        </View>
        <OrderStatusBadge status={order.status} />
      </View>
    </Touchable>
  );
}
