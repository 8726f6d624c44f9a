import { groupDigits } from '@/utils/money';

export const SQUARE_METERS_PER_SOTKA = 100;

/** Formats `area` as a user would type it: `1200,5`. */
export function formatAreaInput(area: number): string {
  return String(Number(area.toFixed(4))).replace('.', ',');
}

/** `1 200,5` */
export function formatArea(area: number): string {
  return formatAreaInput(area).replace(/^\d+/, (digits) => groupDigits(Number(digits)));
}
