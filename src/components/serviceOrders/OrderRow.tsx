import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButton } from '@/components/serviceRequests/CallButton';
import { Touchable } from '@/components/ui/actions/Touchable';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { describePrice } from '@/domain/serviceOrders/prices';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { SERVICE_APPEARANCE } from './appearance';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderRow({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { role, houseId } = useUser();
  const isTechnician = role === 'technician';
  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => router.push(`/orders/${order.id}`)}
        className="flex-1 flex-row items-center gap-3 px-4 py-3"
      >
        <IconTile {...SERVICE_APPEARANCE[order.serviceIcon]} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="grow basis-36">
            <Text variant="label" numberOfLines={2}>
              {order.quantity > 1 ? `${order.serviceName} × ${order.quantity}` : order.serviceName}
            </Text>
            <Text variant="meta" color="muted">
              {joinMeta(
                calendar.formatTime(order.slotStart),
                houseId
                  ? describePrice(t, order.proposedTotal ?? order.total)
                  : t('common.house', { number: order.houseNumber }),
                role === 'manager' && order.assigneeName,
              )}
            </Text>
          </View>
          {!isTechnician && <OrderStatusBadge order={order} />}
        </View>
      </Touchable>
      {isTechnician && <CallButton phone={order.userPhone} className="mr-3" />}
    </View>
  );
}
