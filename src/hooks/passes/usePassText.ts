import { useTranslation } from 'react-i18next';

import type { PassState } from '@/domain/passes/passValidity';
import { useCalendar } from '@/hooks/useCalendar';
import type { PassResponse, PassSchedule } from '@/http/generated/api.schemas';
import { capitalizeText } from '@/utils/dates';

/** `482 915` */
export function formatPassCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function usePassText() {
  const { t } = useTranslation();
  const calendar = useCalendar();

  /** `10 May, 18:00`, never "Today": a shared picture is read on other days too. */
  function formatInstant(instant: string | number): string {
    return `${calendar.formatDate(instant)}, ${calendar.formatTime(instant)}`;
  }

  /** `validTo` is exclusive, so a midnight is shown as 23:59 of the day before. */
  function formatEnd(validTo: string): string {
    const isMidnight =
      calendar.getInstant(calendar.getDay(validTo)) === new Date(validTo).toISOString();
    return formatInstant(isMidnight ? Date.parse(validTo) - 1 : validTo);
  }

  /** `Mon` for 1. */
  function formatWeekday(weekday: number): string {
    return capitalizeText(calendar.getMoment().isoWeekday(weekday).format('ddd'));
  }

  /** `Mon–Fri, 08:00–19:00` */
  function formatSchedule({ weekdays, startTime, endTime }: PassSchedule): string {
    const names = weekdays.map(formatWeekday);
    const isRange =
      names.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === names.length - 1;
    const days = isRange ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
    return `${days}, ${startTime}–${endTime}`;
  }

  /** The state with its time: `Until 10 May, 23:59`, `Used 10 May, 09:12`. */
  function describeState(pass: PassResponse, state: PassState): string {
    if (pass.schedule && (state === 'outside_schedule' || state === 'active')) {
      return t('passes.stateTimes.outside_schedule', { time: formatSchedule(pass.schedule) });
    }
    const instant = pass.usedAt ?? pass.revokedAt;
    if (instant || state === 'not_yet_valid') {
      return t(`passes.stateTimes.${state}`, { time: formatInstant(instant ?? pass.validFrom) });
    }
    return pass.validTo
      ? t(`passes.stateTimes.${state}`, { time: formatEnd(pass.validTo) })
      : t('passes.noEnd');
  }

  /** The name is empty once the account that entered it has been deleted. */
  function getGuestName({ guestName }: { guestName: string }): string {
    return guestName || t('passes.erasedGuest');
  }

  return { formatInstant, formatEnd, formatWeekday, formatSchedule, describeState, getGuestName };
}
