import { shiftPeriod } from '@/domain/bills/billRules';
import { useCalendar } from '@/hooks/useCalendar';

const FUTURE_MONTH_COUNT = 2;
const OPTION_COUNT = 36;

/** Returns three years of periods, newest first. They include `requiredPeriod` however old it is. */
export function usePeriodOptions(requiredPeriod?: string) {
  const calendar = useCalendar();
  const periods = Array.from({ length: OPTION_COUNT }, (_item, index) =>
    shiftPeriod(calendar, FUTURE_MONTH_COUNT - index),
  );
  if (requiredPeriod && !periods.includes(requiredPeriod)) {
    periods.push(requiredPeriod);
  }
  return periods.map((period) => ({ value: period, label: calendar.formatMonth(period) }));
}
