import type { AdjustmentCreate } from '@/http/generated/api.schemas';

export const ADJUSTMENT_KINDS = [
  'credit',
  'writeOff',
  'refund',
  'openingDebt',
  'openingCredit',
] as const;

export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** The user types an unsigned amount, so each kind is a reason together with a sign. */
export const ADJUSTMENT_RULES: Record<
  AdjustmentKind,
  { reason: AdjustmentCreate['reason']; sign: 1 | -1 }
> = {
  credit: { reason: 'credit', sign: -1 },
  writeOff: { reason: 'write_off', sign: -1 },
  refund: { reason: 'refund', sign: 1 },
  openingDebt: { reason: 'opening_balance', sign: 1 },
  openingCredit: { reason: 'opening_balance', sign: -1 },
};
