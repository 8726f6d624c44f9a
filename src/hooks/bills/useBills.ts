import { queryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/constants/resources';
import { getDefaultBillDates } from '@/domain/bills/billRules';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { type PagedQueryOptions, usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createBill,
  getBill,
  getBillOverview,
  getBillTotals,
  listBills,
  updateBill,
  voidBill,
} from '@/http/generated/api';
import type {
  BillDetailResponse,
  BillResponse,
  ListBillsParams,
} from '@/http/generated/api.schemas';
import { createBillBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { getInitialItemOptions, PERSISTED } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

/** Home shows the amount due, and the house detail its debt. */
export const BILL_RESOURCES: [Resource, ...Resource[]] = ['bills', 'home', 'houses', 'audit'];

// The generated schema omits the server's exclusive minimum.
export const AMOUNT_SCHEMA = createBillBody.shape.amount.positive();
const billSchema = createBillBody.extend({ amount: AMOUNT_SCHEMA });

/** A bill opened from a list has no detail fields until its own request succeeds. */
export type Bill = BillResponse & Partial<BillDetailResponse>;

export const HOUSEHOLD_BILLS_QUERY: PagedQueryOptions<BillResponse> = {
  queryKey: ['bills', 'list'],
  fetchPage: listBills,
  isPersisted: true,
};

export function useHouseholdBills() {
  return usePagedQuery(HOUSEHOLD_BILLS_QUERY);
}

export function useTownBills(
  filters: Pick<ListBillsParams, 'houseId' | 'householdId' | 'period' | 'status'>,
) {
  return usePagedQuery({
    queryKey: ['bills', 'list', filters],
    fetchPage: (page) => listBills({ ...page, ...filters }),
  });
}

/** All unpaid, overdue and pending bills of the user's house. */
export function useOpenBills() {
  return useScreenQuery({
    queryKey: ['bills', 'open'],
    queryFn: () => fetchAllItems((page) => listBills({ ...page, isOpen: true })),
    gcTime: 0,
  });
}

export const BILL_OVERVIEW_QUERY = queryOptions({
  queryKey: ['bills', 'overview'],
  queryFn: () => getBillOverview(),
  meta: PERSISTED,
});

export function useBillOverview() {
  return useScreenQuery(BILL_OVERVIEW_QUERY);
}

/** The totals of `period`, by default of the latest billed one. */
export function useBillTotals(period?: string) {
  return useScreenQuery({
    queryKey: ['bills', 'totals', { period }],
    queryFn: () => getBillTotals({ period }),
  });
}

export function useBill(billId: string) {
  return useScreenQuery({
    queryKey: ['bills', 'detail', billId],
    queryFn: (): Promise<Bill> => getBill(billId),
    ...getInitialItemOptions<Bill>('bills', billId),
  });
}

/** Issues a bill, initially to `initialHouseId`, or corrects `bill`. */
export function useBillForm(bill?: BillResponse, initialHouseId = '') {
  const { t } = useTranslation();
  const { period, dueDate } = getDefaultBillDates(useCalendar());
  return useApiForm({
    schema: billSchema,
    defaultValues: {
      houseId: bill?.houseId ?? initialHouseId,
      utility: bill?.utility ?? 'maintenance',
      label: bill?.label ?? '',
      amount: bill?.amount ?? null,
      period: bill?.period ?? period,
      dueDate: bill?.dueDate ?? dueDate,
    },
    submit: ({ amount, ...values }, changes) =>
      bill ? updateBill(bill.id, changes) : createBill({ ...values, amount: Number(amount) }),
    invalidates: BILL_RESOURCES,
    successMessage: bill ? t('bills.form.corrected') : t('bills.form.issued'),
    onSuccess: goBack,
  });
}

export function useVoidBill(billId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => voidBill(billId),
    invalidates: BILL_RESOURCES,
    successMessage: t('bills.void.done'),
  });
}
