import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Construction from 'lucide-react-native/icons/construction';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Flame from 'lucide-react-native/icons/flame';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { Tone } from '@/constants/theme';
import { getOutageStatus } from '@/domain/outages/outageStatus';
import {
  OutageKind,
  type OutageResponse,
  type OutageStatus,
  type ReceivedOutageKind,
} from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';

const KIND_ICONS: Record<ReceivedOutageKind, LucideIcon> = {
  power: ZapOff,
  water: DropletOff,
  gas: Flame,
  road: Construction,
  other: CircleAlert,
};

const STATUS_TONES: Record<OutageStatus, Tone> = {
  planned: 'info',
  current: 'warning',
  ended: 'neutral',
  cancelled: 'neutral',
};

export const OUTAGE_KINDS = Object.values(OutageKind);

function formatSchedule(
  t: TFunction,
  calendar: TownCalendar,
  outage: OutageResponse,
  now: number,
): string {
  const { startsAt, expectedEndAt, endedAt } = outage;
  const status = getOutageStatus(outage, now);
  if (status !== 'current') {
    const end = status === 'ended' && endedAt ? endedAt : expectedEndAt;
    return end
      ? calendar.formatRange(startsAt, end)
      : t('outages.from', { time: calendar.formatDateTime(startsAt) });
  }
  if (!expectedEndAt) {
    return t('outages.unknownEnd');
  }
  if (now >= Date.parse(expectedEndAt)) {
    return t('outages.overdue');
  }
  const time = calendar.formatTime(expectedEndAt);
  const isToday = calendar.getDay(expectedEndAt) === calendar.getDay(now);
  return t('outages.expectedUntil', {
    time: isToday ? time : `${calendar.formatDate(expectedEndAt)}, ${time}`,
  });
}

/** Returns what a notice, a row and the detail show of `outage` at the timestamp `now`. */
export function describeOutage(
  t: TFunction,
  calendar: TownCalendar,
  outage: OutageResponse,
  now: number,
) {
  const status = getOutageStatus(outage, now);
  return {
    status,
    statusLabel: t(`outages.statuses.${status}`),
    icon: KIND_ICONS[outage.kind],
    tone: outage.affectsCaller ? STATUS_TONES[status] : 'neutral',
    streets: outage.streets.join(', '),
    name: t(`outages.names.${outage.kind}`),
    schedule: formatSchedule(t, calendar, outage, now),
  };
}
