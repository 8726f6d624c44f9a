import { formatDecimal } from '@/utils/decimals';

const RATE_DECIMALS = 6;
const KOPECK_DECIMALS = 2;

/** Formats a decimal string of hryvnias: `4,32`, `0,0067` or `1 500,00`. */
export function formatRate(rate: string): string {
  return formatDecimal(Number(rate), RATE_DECIMALS, KOPECK_DECIMALS);
}

export function formatQuantity(quantity: string): string {
  return formatDecimal(Number(quantity), RATE_DECIMALS);
}

/** Returns `+12%` or `−3%`, or null if there is no earlier amount or no visible change. */
export function formatChange(amount: number, previousAmount: number): string | null {
  const percentage = previousAmount && Math.round((amount / previousAmount - 1) * 100);
  return percentage ? `${percentage > 0 ? '+' : '−'}${Math.abs(percentage)}%` : null;
}
