import type { BillResponse, PaymentResponse } from '@/http/generated/api.schemas';
import { MONTH_FORMAT, type TownCalendar } from '@/utils/dates';

const DEFAULT_DUE_DAY_OF_MONTH = 20;

/** True for an unpaid or overdue bill. Only such a bill can be corrected or voided. */
export function isBillDue({ status }: BillResponse): boolean {
  return status === 'unpaid' || status === 'overdue';
}

export function isBillOpen(bill: BillResponse): boolean {
  return isBillDue(bill) || bill.status === 'pending';
}

export function canUndoPayment({
  method,
  status,
}: Pick<PaymentResponse, 'method' | 'status'>): boolean {
  return method !== 'online' && status === 'succeeded';
}

export function sumAmounts(bills: BillResponse[]): number {
  return bills.reduce((total, bill) => total + bill.amount, 0);
}

/** Returns the `YYYY-MM` period `monthOffset` months from `period`, by default the current one. */
export function shiftPeriod(calendar: TownCalendar, monthOffset: number, period?: string): string {
  return calendar.getMoment(period).add(monthOffset, 'months').format(MONTH_FORMAT);
}

/** Returns last month as the period, and the next 20th of a month as the due date. */
export function getDefaultBillDates(calendar: TownCalendar): { period: string; dueDate: string } {
  const monthOffset = calendar.getMoment().date() < DEFAULT_DUE_DAY_OF_MONTH ? 0 : 1;
  return {
    period: shiftPeriod(calendar, -1),
    dueDate: `${shiftPeriod(calendar, monthOffset)}-${DEFAULT_DUE_DAY_OF_MONTH}`,
  };
}
