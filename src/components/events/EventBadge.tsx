import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import type { EventStatus } from '@/http/generated/api.schemas';

const STATUS_TONES = { ongoing: 'info', ended: 'neutral', cancelled: 'danger' } as const;

/** The status of an event, or the user's attendance while it is scheduled. */
export function EventBadge({ status, isGoing }: { status: EventStatus; isGoing: boolean }) {
  const { t } = useTranslation();
  if (status === 'scheduled') {
    return isGoing && <Badge tone="success" label={t('events.going')} />;
  }
  return <Badge tone={STATUS_TONES[status]} label={t(`events.statuses.${status}`)} />;
}
