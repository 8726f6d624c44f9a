import { useTranslation } from 'react-i18next';

import type { PassState } from '@/domain/passes/passValidity';
import { useCalendar } from '@/hooks/useCalendar';
import type { PassResponse } from '@/http/generated/api.schemas';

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

  /** The state with its time: `Until 10 May, 23:59`, `Used 10 May, 09:12`. */
  function describeState(pass: PassResponse, state: PassState): string {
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

  return { formatInstant, formatEnd, describeState, getGuestName };
}
