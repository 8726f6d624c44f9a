import type { TownCalendar } from './dates';

const DAY_MS = 24 * 3_600_000;

export interface EditedInterval {
  start: string;
  end: string;
}

/**
 * Returns the end of `interval` once it starts at `newStart`. A future interval that moves to
 * another day takes its end along. Otherwise the end stays, unless `newStart` has passed it.
 */
export function getEndAfterStartChange(
  calendar: TownCalendar,
  { start, end }: EditedInterval,
  newStart: string,
): string {
  const getMidnight = (instant: string) => calendar.getMoment(instant).startOf('day');
  const dayOffset = getMidnight(newStart).diff(getMidnight(start), 'days');
  const isFuture = Date.parse(start) > Date.now();
  const newEnd =
    isFuture && dayOffset !== 0
      ? calendar.getMoment(end).add(dayOffset, 'days').toISOString()
      : end;
  if (Date.parse(newEnd) > Date.parse(newStart)) {
    return newEnd;
  }
  return new Date(Date.parse(newStart) + Date.parse(end) - Date.parse(start)).toISOString();
}

/**
 * Returns `newEnd`, moved back to the start's day if the user chose only a time and never chose
 * the next day: the end was there because it was midnight, or because `isEndDerived` from a start.
 */
export function resolveEndChange(
  calendar: TownCalendar,
  { start, end }: EditedInterval,
  newEnd: string,
  isEndDerived: boolean,
): string {
  const isDayImplicit =
    (isEndDerived || calendar.formatTime(end) === '00:00') &&
    Date.parse(end) - Date.parse(start) <= DAY_MS;
  const isTimeChange = calendar.getDay(newEnd) === calendar.getDay(end);
  const sameDayEnd = calendar.getInstant(calendar.getDay(start), calendar.formatTime(newEnd));
  return isDayImplicit && isTimeChange && Date.parse(sameDayEnd) > Date.parse(start)
    ? sameDayEnd
    : newEnd;
}
