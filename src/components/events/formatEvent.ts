import type { TFunction } from 'i18next';

import { isEventActive } from '@/domain/events/eventStatus';
import type { EventResponse } from '@/http/generated/api.schemas';
import { capitalizeText, type TownCalendar } from '@/utils/dates';

export function formatWeekday(calendar: TownCalendar, event: EventResponse): string {
  return capitalizeText(calendar.getMoment(event.startsAt).format('dddd'));
}

/** `34 going`, or undefined if `goingCount` is 0. */
export function formatAttendance(t: TFunction, event: EventResponse): string | undefined {
  const key = isEventActive(event.status) ? 'events.goingCount' : 'events.attendedCount';
  return event.goingCount > 0 ? t(key, { count: event.goingCount }) : undefined;
}
