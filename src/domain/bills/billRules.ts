import type { BillResponse, PaymentResponse } from '@/http/generated/api.schemas';
import { MONTH_FORMAT, type TownCalendar } from '@/utils/dates';

const DEFAULT_DUE_DAY_OF_MONTH = 20;

/** Names the present account of a house, or with `householdId` any of its accounts. */
export interface AccountRef {
  houseId: string;
  householdId?: string;
}

export function isBillOpen({ status }: BillResponse): boolean {
  return status !== 'paid' && status !== 'void';
}

export function getUnpaidAmount({ amount, paidAmount }: BillResponse): number {
  return amount - paidAmount;
}

export function canUndoPayment({
  method,
  status,
}: Pick<PaymentResponse, 'method' | 'status'>): boolean {
  return method !== 'online' && status === 'succeeded';
}

export function sumUnpaidAmounts(bills: BillResponse[]): number {
  return bills.reduce((total, bill) => total + getUnpaidAmount(bill), 0);
}

/** Returns the `YYYY-MM` period `monthOffset` months from `period`, by default the current one. */
export function shiftPeriod(calendar: TownCalendar, monthOffset: number, period?: string): string {
  return calendar.getMoment(period).add(monthOffset, 'months').format(MONTH_FORMAT);
}

export type BillDates = Pick<BillResponse, 'period' | 'dueDate'>;

/** Returns last month as the period, and the next 20th of a month as the due date. */
export function getDefaultBillDates(calendar: TownCalendar): BillDates {
  const monthOffset = calendar.getMoment().date() < DEFAULT_DUE_DAY_OF_MONTH ? 0 : 1;
  return {
    period: shiftPeriod(calendar, -1),
    dueDate: `${shiftPeriod(calendar, monthOffset)}-${DEFAULT_DUE_DAY_OF_MONTH}`,
  };
}
