import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import type { ServiceOrderStatus } from '@/http/generated/api.schemas';

import { ORDER_STATUS_TONES } from './appearance';

export function OrderStatusBadge({ status }: { status: ServiceOrderStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`serviceOrders.statuses.${status}`)} tone={ORDER_STATUS_TONES[status]} />;
}
