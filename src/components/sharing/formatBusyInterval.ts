import type { TFunction } from 'i18next';

import { type Interval, isOverdue } from '@/domain/sharing/intervals';
import type { TownCalendar } from '@/utils/dates';

export function formatBusyInterval(
  t: TFunction,
  calendar: TownCalendar,
  interval: Interval,
  now: number,
): string {
  return isOverdue(interval, now)
    ? t('sharing.calendar.overdue', { time: calendar.formatDateTime(interval.end) })
    : calendar.formatRange(interval.start, interval.end);
}
