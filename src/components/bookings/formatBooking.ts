import type { TFunction } from 'i18next';

import type { BookingResponse } from '@/http/generated/api.schemas';
import type { DateInput, TownCalendar } from '@/utils/dates';
import { joinMeta } from '@/utils/text';

interface Interval {
  start: string;
  end: string;
}

/** An interval that ends at midnight ends at `24:00`. */
export function formatEndTime(time: string): string {
  return time === '00:00' ? '24:00' : time;
}

/** `19:00–20:00` */
export function formatTimes(calendar: TownCalendar, { start, end }: Interval): string {
  return `${calendar.formatTime(start)}–${formatEndTime(calendar.formatTime(end))}`;
}

/** `Wed 12 May, 19:00–20:00` */
export function formatSlot(calendar: TownCalendar, slot: Interval): string {
  return `${calendar.getMoment(slot.start).format('ddd D MMM')}, ${formatTimes(calendar, slot)}`;
}

/** The time of `deadline`, with its date unless that is the day of `start`. */
export function formatDeadline(calendar: TownCalendar, deadline: DateInput, start: string): string {
  const time = calendar.formatTime(deadline);
  const isSameDay = calendar.getDay(deadline) === calendar.getDay(start);
  return isSameDay ? time : `${time}, ${calendar.formatDate(deadline)}`;
}

/** `1 h 30 min` */
export function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && t('bookings.facilities.hours', { value: hours }),
    minutes > 0 && t('bookings.facilities.minutes', { value: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** `Olena Koval · House 12` */
export function formatBookingUser(
  t: TFunction,
  { userName, houseNumber }: BookingResponse,
): string {
  return joinMeta(userName, houseNumber && t('common.house', { number: houseNumber }));
}
