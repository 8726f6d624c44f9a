import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { ContactRow } from '@/components/households/ContactRow';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Notice } from '@/components/ui/states/Notice';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { SERVICE_APPEARANCE } from './appearance';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderDetail({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const { price, userPhone } = order;

  return (
    <>
      <Card className="items-center gap-3 py-6">
        <IconTile isLarge {...SERVICE_APPEARANCE[order.serviceIcon]} />
        <Text role="heading" variant="heading" className="max-w-full text-center">
          {order.serviceName}
        </Text>
        <OrderStatusBadge status={order.status} />
      </Card>
      {!isManager && order.status === 'new' && (
        <Notice icon={Info} message={t('serviceOrders.form.note')} />
      )}
      {!!order.reason && (
        <Notice icon={Info} tone="warning" title={t('common.management')} message={order.reason} />
      )}
      <RowGroup>
        <DetailRow
          label={t('serviceOrders.when')}
          value={calendar.formatDateTime(order.slotStart)}
        />
        <DetailRow
          label={t('serviceOrders.price')}
          value={
            price === null ? t('serviceOrders.onRequest') : joinMeta(formatMoney(price), order.unit)
          }
        />
        <DetailRow
          label={t('serviceOrders.placedAt')}
          value={calendar.formatDateTime(order.createdAt)}
        />
        <ContactRow
          name={order.userName}
          houseNumber={order.houseNumber}
          phone={isManager ? userPhone : null}
        />
      </RowGroup>
      {!!order.comment && (
        <RowGroup label={t('serviceOrders.comment')}>
          <Text selectable className="p-4">
            {order.comment}
          </Text>
        </RowGroup>
      )}
    </>
  );
}
