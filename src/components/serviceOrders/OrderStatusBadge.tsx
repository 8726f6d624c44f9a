import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { isOrderOpen } from '@/hooks/serviceOrders/useOrders';
import { useNow } from '@/hooks/useNow';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';

import { ORDER_STATUS_TONES } from './appearance';

export function OrderStatusBadge({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const now = useNow();
  const { status } = order;
  if (isOrderOpen(order) && order.proposedTotal !== null) {
    return <Badge label={t('serviceOrders.proposal.badge')} tone="warning" />;
  }
  if (isOrderOpen(order) && Date.parse(order.dueAt) <= now) {
    return <Badge label={t('serviceRequests.late')} tone="danger" />;
  }
  return <Badge label={t(`serviceOrders.statuses.${status}`)} tone={ORDER_STATUS_TONES[status]} />;
}
