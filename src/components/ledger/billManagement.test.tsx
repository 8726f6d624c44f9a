import { screen } from '@testing-library/react-native';

import { EditBillScreen } from '@/components/bills/EditBillScreen';
import { NewBillScreen } from '@/components/bills/NewBillScreen';
import { PaymentReviewsScreen } from '@/components/payments/PaymentReviewsScreen';
import { PaymentScreen } from '@/components/payments/PaymentScreen';
import { createBill, createPayment, HOUSE_ID } from '@/testing/bills';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';

const HOUSEHOLD_ID = '7c1d9e2f-3a4b-4c5d-8e6f-0a1b2c3d4e5f';
const BILL_OPTIONS = { role: 'manager', params: { id: 'gas' } } as const;
const HOUSE_OPTIONS = { role: 'manager', params: { houseId: HOUSE_ID } } as const;

beforeEach(() =>
  mockApi({
    'GET /bills': createPage([createBill()]),
    'GET /bills/gas': createBill(),
    [`GET /houses/${HOUSE_ID}`]: { id: HOUSE_ID, number: '12' },
    [`GET /houses/${HOUSE_ID}/account`]: {
      houseId: HOUSE_ID,
      houseNumber: '12',
      householdId: HOUSEHOLD_ID,
      isClosed: false,
      balance: 35810,
      debt: 0,
      pendingPayments: [],
      closedAccounts: [],
    },
    'GET /audit-entries': createPage([]),
    'POST /adjustments': {},
    'POST /payments/manual': createPayment(),
    'POST /bills': createBill(),
  }),
);

test('the previous month is counted from the latest billed one', async () => {
  mockApi({ 'GET /bills/totals': { period: '2027-01', billCount: 0, reviewCount: 0 } });
  await renderScreen(BillsScreen, { role: 'manager' });

  await pressButton('December 2026');

  expect(listCalls('GET /bills').at(-1)?.params.period).toBe('2026-12');
});

test.each([
  ['2027-05-10T09:00:00Z', '2027-05-20'],
  ['2027-05-25T09:00:00Z', '2027-06-20'],
])('a bill issued at %s is for last month and due on %s', async (now, dueDate) => {
  await renderScreen(NewBillScreen, { ...HOUSE_OPTIONS, now });

  await typeText('Amount', '1500');
  await pressButton('Issue bill');

  expect(listCalls('POST /bills')[0]?.body).toMatchObject({ period: '2027-04', dueDate });
});

test('a bill of zero is rejected', async () => {
  await renderScreen(NewBillScreen, HOUSE_OPTIONS);

  await typeText('Amount', '0');
  await pressButton('Issue bill');

  expect(await screen.findByText('Must be more than 0.')).toBeOnTheScreen();
});

test('a bill is issued although its hidden label was too long', async () => {
  await renderScreen(NewBillScreen, HOUSE_OPTIONS);

  await pressButton('Other');
  await typeText('What it is for', 'x'.repeat(201));
  await pressButton('Gas');
  await typeText('Amount', '1500');
  await pressButton('Issue bill');

  expect(listCalls('POST /bills')[0]?.body).toMatchObject({ utility: 'gas', label: null });
});

test('a correction sends the amount in kopecks', async () => {
  mockApi({ 'PATCH /bills/gas': createBill() });
  await renderScreen(EditBillScreen, BILL_OPTIONS);

  await typeText('Amount', '400,5');
  await pressButton('Save');

  expect(listCalls('PATCH /bills/gas')[0]?.body.amount).toBe(40050);
});

test('voiding a paid bill says where its money goes', async () => {
  mockApi({ 'GET /bills/gas': createBill({ status: 'paid', paidAmount: 35810 }) });
  await renderScreen(BillScreen, BILL_OPTIONS);

  await pressButton('Actions');
  await pressButton('Cancel bill');

  expect(screen.getByText(/stays as an overpayment/)).toBeOnTheScreen();
});

test('a prepayment of any amount is recorded for the account', async () => {
  await renderScreen(BillsScreen, { ...HOUSE_OPTIONS, role: 'accountant' });
  await pressButton('Record a payment');

  await typeText('Amount', '6000');
  await pressButton(/Record 6\s000,00/);

  expect(listCalls('POST /payments/manual')[0]?.body).toMatchObject({
    householdId: HOUSEHOLD_ID,
    amount: 600000,
    billIds: [],
  });
});

test('a payment from a partly paid bill is for its rest', async () => {
  mockApi({ 'GET /bills/gas': createBill({ paidAmount: 5810 }) });
  await renderScreen(BillScreen, BILL_OPTIONS);

  await pressButton('Record a payment');
  await pressButton(/Record 300,00/);

  expect(listCalls('POST /payments/manual')[0]?.body).toMatchObject({
    billIds: ['gas'],
    amount: 30000,
  });
});

test.each([
  ['Write-off', { reason: 'write_off', amount: -5000 }],
  ['Refund', { reason: 'refund', amount: 5000 }],
])('the adjustment %s gets its sign', async (kind, expected) => {
  await renderScreen(BillsScreen, HOUSE_OPTIONS);
  await pressButton(/Adjust the balance/);

  await pressButton(kind);
  await typeText('Amount', '50');
  await pressButton('Save');

  expect(listCalls('POST /adjustments')[0]?.body).toMatchObject(expected);
});

test.each([
  ['manager', 'online'],
  ['owner', 'cash'],
] as const)('the %s cannot undo a payment made by %s', async (role, method) => {
  mockApi({ 'GET /payments/payment': createPayment({ method }) });
  await renderScreen(PaymentScreen, { role, params: { id: 'payment' } });
  await screen.findByText('Received');

  expect(screen.queryByText('Undo payment')).toBeNull();
});

test('a review shows the currency that the payment page reported', async () => {
  const review = {
    id: 'review',
    reason: 'wrong_currency' as const,
    amount: 1250,
    currency: 'USD',
    expectedAmount: 1250,
    transactionId: '480215',
    bills: [],
    createdAt: '2027-05-10T08:00:00Z',
  };
  mockApi({ 'GET /payment-reviews': createPage([review]) });
  await renderScreen(PaymentReviewsScreen, { role: 'manager' });

  expect(await screen.findByText(/12,50\sUSD/)).toBeOnTheScreen();
});
