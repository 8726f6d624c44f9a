import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import type { EventResponse } from '@/http/generated/api.schemas';

const STATUS_TONES = { ongoing: 'info', ended: 'neutral', cancelled: 'danger' } as const;

/** The status of `event`, or the user's attendance while it is scheduled. */
export function EventBadge({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  if (event.status === 'scheduled') {
    return event.isGoing && <Badge tone="success" label={t('events.going')} />;
  }
  return <Badge tone={STATUS_TONES[event.status]} label={t(`events.statuses.${event.status}`)} />;
}
