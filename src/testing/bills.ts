import type { BillDetailResponse, PaymentResponse } from '@/http/generated/api.schemas';

export const HOUSE_ID = '3f2b8c1e-5d4a-4b6f-9c7e-1a2b3c4d5e6f';

export function createBill(overrides: Partial<BillDetailResponse> = {}): BillDetailResponse {
  return {
    id: 'gas',
    houseId: HOUSE_ID,
    houseNumber: '12',
    accountNumber: '100012',
    utility: 'gas',
    label: null,
    period: '2027-04',
    amount: 35810,
    paidAmount: 0,
    isPastDue: false,
    calculation: null,
    history: [],
    orderId: null,
    dueDate: '2027-05-20',
    status: 'unpaid',
    paidAt: null,
    paymentId: null,
    pendingUntil: null,
    createdAt: '2027-05-02T09:00:00Z',
    voidedAt: null,
    voidedByName: null,
    payments: [],
    ...overrides,
  };
}

export function createPayment(overrides: Partial<PaymentResponse> = {}): PaymentResponse {
  return {
    id: 'payment',
    houseId: HOUSE_ID,
    houseNumber: '12',
    method: 'online',
    status: 'succeeded',
    amount: 35810,
    bills: [createBill()],
    transactionId: '480215',
    note: null,
    createdByName: 'Olena Koval',
    createdAt: '2027-05-10T08:00:00Z',
    creditAmount: 0,
    paidOn: '2027-05-10',
    paidAt: '2027-05-10T08:02:00Z',
    undoneAt: null,
    undoneByName: null,
    ...overrides,
  };
}
