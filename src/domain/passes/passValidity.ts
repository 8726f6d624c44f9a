import type { PassRefusalReason, PassResponse, PassSchedule } from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';

const IMMEDIATE_START_TOLERANCE_MS = 5000;

export type PassState = 'active' | PassRefusalReason;

/** A pass valid from its creation counts as started, even if this phone's clock is slow. */
function hasStarted({ validFrom, createdAt }: PassResponse, now: number): boolean {
  const immediateStartLimit = Date.parse(createdAt) + IMMEDIATE_START_TOLERANCE_MS;
  return Date.parse(validFrom) <= Math.max(now, immediateStartLimit);
}

/** A window that passes midnight belongs to the weekday on which it starts. */
function isWithinSchedule(
  { weekdays, startTime, endTime }: PassSchedule,
  now: number,
  calendar: TownCalendar,
): boolean {
  const townTime = calendar.getMoment(now);
  const time = calendar.formatTime(now);
  const hasStartedToday = weekdays.includes(townTime.isoWeekday()) && time >= startTime;
  if (startTime < endTime) {
    return hasStartedToday && time < endTime;
  }
  const previousWeekday = townTime.clone().subtract(1, 'day').isoWeekday();
  return hasStartedToday || (weekdays.includes(previousWeekday) && time < endTime);
}

/** Applies the server's validity rule to a cached `pass` at `now`, in milliseconds. */
export function getPassState(pass: PassResponse, now: number, calendar: TownCalendar): PassState {
  if (pass.status !== 'active') {
    return pass.status;
  }
  if (pass.validTo && Date.parse(pass.validTo) <= now) {
    return 'expired';
  }
  if (!hasStarted(pass, now)) {
    return 'not_yet_valid';
  }
  const isOpen = !pass.schedule || isWithinSchedule(pass.schedule, now, calendar);
  return isOpen ? 'active' : 'outside_schedule';
}

/** True if the pass is valid now or becomes valid later. */
export function isUsable(state: PassState): boolean {
  return state === 'active' || state === 'not_yet_valid' || state === 'outside_schedule';
}
