import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { AuditTrail } from '@/components/audit/AuditTrail';
import { ContactRow } from '@/components/households/ContactRow';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Notice } from '@/components/ui/states/Notice';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { SERVICE_APPEARANCE } from './appearance';
import { OrderAssigneeRow } from './OrderAssigneeRow';
import { OrderPricing } from './OrderPricing';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderDetail({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { role, houseId } = useUser();
  const isTechnician = role === 'technician';
  const noteKey = order.proposedTotal === null ? 'form.note' : 'proposal.note';

  return (
    <>
      <Card className="items-center gap-3 py-6">
        <IconTile isLarge {...SERVICE_APPEARANCE[order.serviceIcon]} />
        <Text role="heading" variant="heading" className="max-w-full text-center">
          {order.serviceName}
        </Text>
        <OrderStatusBadge order={order} />
      </Card>
      {!!houseId && order.status === 'new' && (
        <Notice icon={Info} message={t(`serviceOrders.${noteKey}`)} />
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
          label={t('serviceOrders.quantity')}
          value={joinMeta(String(order.quantity), order.unit)}
        />
        <DetailRow
          label={t('serviceOrders.placedAt')}
          value={calendar.formatDateTime(order.createdAt)}
        />
        <ContactRow
          name={order.userName}
          houseNumber={order.houseNumber}
          phone={houseId ? null : order.userPhone}
        />
        {(role === 'manager' || (!!houseId && !!order.assigneeId)) && (
          <OrderAssigneeRow order={order} />
        )}
      </RowGroup>
      {!isTechnician && <OrderPricing order={order} />}
      {!!order.comment && (
        <RowGroup label={t('serviceOrders.comment')}>
          <Text selectable className="p-4">
            {order.comment}
          </Text>
        </RowGroup>
      )}
      <AuditTrail recordId={order.id} />
    </>
  );
}
