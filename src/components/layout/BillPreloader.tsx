import { useBillOverview, useHouseholdBills } from '@/hooks/bills/useBills';

/** Keeps the household's bills in SQLite, so that Payments opens offline without a first visit. */
export function BillPreloader() {
  useBillOverview();
  useHouseholdBills();
  return null;
}
