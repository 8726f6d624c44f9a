import type { EventResponse, EventStatus } from '@/http/generated/api.schemas';

const REMINDER_LEAD_TIME_MS = 2 * 3_600_000;

/** True if an event with `status` accepts edits and attendance. */
export function isEventActive(status: EventStatus): boolean {
  return status === 'scheduled' || status === 'ongoing';
}

/** Advances `event.status` to the timestamp `now`. */
export function getEventStatus(event: EventResponse, now: number): EventStatus {
  if (!isEventActive(event.status)) {
    return event.status;
  }
  if (now >= Date.parse(event.endsAt)) {
    return 'ended';
  }
  return now >= Date.parse(event.startsAt) ? 'ongoing' : event.status;
}

/** Returns the instant at which `event` stops being upcoming, if it still is. */
export function getEventExpiry(event: EventResponse): string | undefined {
  return isEventActive(event.status) ? event.endsAt : undefined;
}

/** True if the server has yet to send the reminder of `event` at the timestamp `now`. */
export function isReminderPending(event: EventResponse, now: number): boolean {
  return event.status === 'scheduled' && now < Date.parse(event.startsAt) - REMINDER_LEAD_TIME_MS;
}
