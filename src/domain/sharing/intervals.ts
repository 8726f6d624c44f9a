import type { BusyPeriodResponse } from '@/http/generated/api.schemas';
import { DAY_FORMAT, type TownCalendar } from '@/utils/dates';

export const MAX_BORROW_HOURS = 72;
const HOUR_MS = 60 * 60 * 1000;
const QUARTER_HOUR_MS = HOUR_MS / 4;
const DEFAULT_START_TIME = '10:00';
const DEFAULT_BORROW_HOURS = 4;

export interface Interval {
  start: string;
  end: string;
}

export function isBorrowTooLong({ start, end }: Interval): boolean {
  return Date.parse(end) - Date.parse(start) > MAX_BORROW_HOURS * HOUR_MS;
}

export function getDayInterval(calendar: TownCalendar, day: string): Interval {
  return { start: calendar.getInstant(day), end: calendar.getInstant(calendar.addDays(day, 1)) };
}

/** Starts in the morning of `day`, or at the next quarter of an hour if that is later. */
export function getDefaultBorrowInterval(calendar: TownCalendar, day: string): Interval {
  const start = Math.max(
    Date.parse(calendar.getInstant(day, DEFAULT_START_TIME)),
    Math.ceil(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS,
  );
  return {
    start: new Date(start).toISOString(),
    end: new Date(start + DEFAULT_BORROW_HOURS * HOUR_MS).toISOString(),
  };
}

/** Returns the days of the Monday-first weeks that cover the `YYYY-MM` `month`. */
export function listCalendarDays(calendar: TownCalendar, month: string): string[] {
  const firstDate = calendar.getMoment(month);
  const weekCount = Math.ceil((firstDate.isoWeekday() - 1 + firstDate.daysInMonth()) / 7);
  const firstMonday = firstDate.startOf('isoWeek').format(DAY_FORMAT);
  return Array.from({ length: weekCount * 7 }, (_item, index) =>
    calendar.addDays(firstMonday, index),
  );
}

export function isOverdue({ end }: Interval, now: number): boolean {
  return Date.parse(end) < now;
}

/** Returns the unreturned borrows within `interval`. An overdue one lasts for the rest of today. */
export function listBusyIntervals(
  calendar: TownCalendar,
  busyIntervals: BusyPeriodResponse[],
  interval: Interval,
  now: number,
): BusyPeriodResponse[] {
  const endOfToday = getDayInterval(calendar, calendar.getDay(now)).end;
  return busyIntervals.filter((busy) => {
    const end = isOverdue(busy, now) ? endOfToday : busy.end;
    // Intervals are half-open: one may start at the instant that another ends.
    return (
      Date.parse(busy.start) < Date.parse(interval.end) &&
      Date.parse(end) > Date.parse(interval.start)
    );
  });
}
