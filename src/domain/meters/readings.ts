import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import { MONTH_FORMAT, type TownCalendar } from '@/utils/dates';
import { formatDecimal, parseDecimal } from '@/utils/decimals';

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
  return value === null ? '—' : formatDecimal(value, DECIMAL_PLACES);
}

export const DIAL_CHANGES = ['none', 'rollover', 'replaced'] as const;
export type DialChange = (typeof DIAL_CHANGES)[number];

interface ZoneChange {
  dialChange: DialChange;
  oldFinalText?: string;
  newInitialText?: string;
}

/** Returns the consumption that the server would record, or null if it is unknown or negative. */
export function computeConsumption(
  text: string,
  previousValue: number | null,
  { dialChange, oldFinalText, newInitialText }: ZoneChange = { dialChange: 'none' },
): number | null {
  const value = parseDecimal(text, DECIMAL_PLACES);
  let consumption = value - (previousValue ?? NaN);
  if (dialChange === 'replaced') {
    const oldMeterUse = parseDecimal(oldFinalText ?? '', DECIMAL_PLACES) - (previousValue ?? NaN);
    const newMeterUse = value - (parseDecimal(newInitialText ?? '', DECIMAL_PLACES) || 0);
    consumption = newMeterUse + (oldMeterUse || 0);
  } else if (dialChange === 'rollover' && consumption < 0) {
    consumption += 10 ** String(Math.trunc(previousValue ?? 0)).length;
  }
  return consumption >= 0 ? roundValue(consumption) : null;
}

export function getDialChange(reading: MeterReadingResponse | undefined): DialChange {
  if (reading?.isMeterReplaced) {
    return 'replaced';
  }
  return reading?.isRollover ? 'rollover' : 'none';
}

/** Returns the values that a new reading for `period` follows. `readings` are latest first. */
export function getValuesBefore(
  meter: MeterResponse,
  readings: MeterReadingResponse[],
  period: string,
): Pick<MeterReadingResponse, 'previousValue' | 'previousNightValue'> {
  if (period > (meter.lastPeriod ?? '')) {
    return { previousValue: meter.lastValue, previousNightValue: meter.lastNightValue };
  }
  const nextReading = readings.filter((reading) => reading.period >= period).at(-1);
  return nextReading ?? { previousValue: null, previousNightValue: null };
}

/** Returns the consumption of both zones, or null for a reading without a previous value. */
export function getTotalConsumption(reading: MeterReadingResponse): number | null {
  return reading.consumption === null
    ? null
    : reading.consumption + (reading.nightConsumption ?? 0);
}

/** Returns this month and the previous one, the periods that a household may send. */
export function listOpenPeriods(calendar: TownCalendar): [current: string, previous: string] {
  return [
    calendar.getMoment().format(MONTH_FORMAT),
    calendar.getMoment().subtract(1, 'month').format(MONTH_FORMAT),
  ];
}

export function listUnsubmittedPeriods(calendar: TownCalendar, meter: MeterResponse): string[] {
  return listOpenPeriods(calendar)
    .filter((period) => period > (meter.lastPeriod ?? ''))
    .reverse();
}

/** A household edits only its latest reading, in an open period, until it is corrected or billed. */
export function canHouseholdEdit(
  calendar: TownCalendar,
  meter: MeterResponse,
  { period, correctedAt, isBilled }: MeterReadingResponse,
): boolean {
  return (
    !correctedAt &&
    !isBilled &&
    period === meter.lastPeriod &&
    listOpenPeriods(calendar).includes(period)
  );
}
