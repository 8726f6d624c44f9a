import { listTimes, type TownCalendar } from '@/utils/dates';

const SLOT_TIMES = listTimes(60).filter((time) => time >= '08:00' && time <= '19:00');
const DEFAULT_SLOT_TIME = '10:00';
const MIN_LEAD_TIME_MS = 60 * 60 * 1000;
// The server accepts 365 × 24 hours from now, which ends partway through day 365.
const MAX_DAYS_AHEAD = 364;

/** Returns the start instants on `day` that are at least MIN_LEAD_TIME_MS after `now`. */
export function listSlots(calendar: TownCalendar, day: string, now: number): string[] {
  return SLOT_TIMES.map((time) => calendar.getInstant(day, time)).filter(
    (slot) => Date.parse(slot) >= now + MIN_LEAD_TIME_MS,
  );
}

export function getDefaultSlot(calendar: TownCalendar): string {
  return calendar.getInstant(calendar.addDays(calendar.getDay(), 1), DEFAULT_SLOT_TIME);
}

export function getOrderDayRange(calendar: TownCalendar, now: number) {
  const today = calendar.getDay(now);
  return {
    minDay: listSlots(calendar, today, now).length > 0 ? today : calendar.addDays(today, 1),
    maxDay: calendar.addDays(today, MAX_DAYS_AHEAD),
  };
}

/** Returns the slot on `day` at the time of `slot`, or the next available one on that day. */
export function moveSlotToDay(
  calendar: TownCalendar,
  slot: string,
  day: string,
  now: number,
): string {
  const sameTimeSlot = calendar.getInstant(day, calendar.formatTime(slot));
  return listSlots(calendar, day, now).find((candidate) => candidate >= sameTimeSlot) ?? slot;
}
