import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';
import type { RequestStatus } from '@/http/generated/api.schemas';

import { STATUS_APPEARANCE } from './appearance';

export function RequestStatusBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const label =
    status === 'waiting_resident' && !isStaff
      ? t('serviceRequests.needsYourReply')
      : t(`serviceRequests.statuses.${status}`);
  return <Badge label={label} tone={STATUS_APPEARANCE[status].tone} />;
}
