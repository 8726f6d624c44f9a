import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import { createMeterReadingBodyValueRegExp } from '@/http/generated/validation';
import { MONTH_FORMAT, type TownCalendar } from '@/utils/dates';
import { groupDigits } from '@/utils/money';

const DECIMAL_PLACES = 3;

function roundValue(value: number): number {
  return Number(value.toFixed(DECIMAL_PLACES));
}

/** Formats `value` as a user would type it: `1412,5`. */
export function formatValueInput(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : String(roundValue(value)).replace('.', ',');
}

/** `1 412,5`, or a dash for an unknown `value`. */
export function formatValue(value: number | null): string {
  return formatValueInput(value).replace(/^\d+/, (digits) => groupDigits(Number(digits))) || '—';
}

/** Returns null unless `text` is a valid reading at or above a known `previousValue`. */
export function computeConsumption(text: string, previousValue: number | null): number | null {
  if (previousValue === null || !createMeterReadingBodyValueRegExp.test(text.trim())) {
    return null;
  }
  const consumption = roundValue(Number(text.replace(',', '.')) - previousValue);
  return consumption < 0 ? null : consumption;
}

/** Returns the consumption of both zones, or null for a reading without a previous value. */
export function getTotalConsumption(reading: MeterReadingResponse): number | null {
  return reading.consumption === null
    ? null
    : reading.consumption + (reading.nightConsumption ?? 0);
}

/** Returns this month and the previous one, the periods that the server accepts. */
export function listOpenPeriods(calendar: TownCalendar): [current: string, previous: string] {
  return [
    calendar.getMoment().format(MONTH_FORMAT),
    calendar.getMoment().subtract(1, 'month').format(MONTH_FORMAT),
  ];
}

export function listUnsubmittedPeriods(calendar: TownCalendar, meter: MeterResponse): string[] {
  return listOpenPeriods(calendar).filter((period) => period > (meter.lastPeriod ?? ''));
}

/** A household edits only its latest reading, in an open period, until a manager corrects it. */
export function canHouseholdEdit(
  calendar: TownCalendar,
  meter: MeterResponse,
  { period, correctedAt }: MeterReadingResponse,
): boolean {
  return !correctedAt && period === meter.lastPeriod && listOpenPeriods(calendar).includes(period);
}
