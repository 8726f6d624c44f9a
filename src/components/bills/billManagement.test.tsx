import { fireEvent, screen } from '@testing-library/react-native';

import { createBill, createPayment, HOUSE_ID } from '@/testing/bills';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';
import { DebtorsScreen } from './DebtorsScreen';
import { EditBillScreen } from './EditBillScreen';
import { NewBillScreen } from './NewBillScreen';
import { PaymentReviewsScreen } from './PaymentReviewsScreen';
import { PaymentScreen } from './PaymentScreen';

const BILL_OPTIONS = { role: 'manager', params: { id: 'gas' } } as const;
const HOUSE_OPTIONS = { role: 'manager', params: { houseId: HOUSE_ID } } as const;

beforeEach(() =>
  mockApi({
    'GET /bills': createPage([createBill()]),
    'GET /bills/gas': createBill(),
    [`GET /houses/${HOUSE_ID}`]: { id: HOUSE_ID, number: '12' },
    'POST /bills': createBill(),
  }),
);

test('the previous month is counted from the latest billed one', async () => {
  mockApi({ 'GET /bills/totals': { period: '2027-01', billCount: 0, reviewCount: 0 } });
  await renderScreen(BillsScreen, { role: 'manager' });

  await pressButton('December 2026');

  expect(listCalls('GET /bills').at(-1)?.params.period).toBe('2026-12');
});

test('a debtor opens the bills of its house', async () => {
  const debtor = {
    houseId: HOUSE_ID,
    houseNumber: '12',
    debt: 900,
    overdueAmount: 500,
    oldestDueDate: '2027-04-20',
  };
  mockApi({ 'GET /bills/debtors': createPage([debtor]) });
  const { getPathname } = await renderScreen(DebtorsScreen, { role: 'manager' });

  await pressButton(/House 12/);

  expect(getPathname()).toBe('/bills');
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

test('a pending bill cannot be corrected or voided', async () => {
  mockApi({ 'GET /bills/gas': createBill({ status: 'pending' }) });
  await renderScreen(BillScreen, BILL_OPTIONS);

  await pressButton('Actions');

  expect(screen.queryByText(/Correct bill|Cancel bill/)).toBeNull();
});

test('a manual payment needs a selected bill', async () => {
  await renderScreen(BillsScreen, HOUSE_OPTIONS);
  await pressButton('Record a payment');

  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton(/Record 0,00/);

  // The query treats a toast beside a modal sheet as hidden.
  const options = { includeHiddenElements: true };
  expect(await screen.findByText('Tick the bills that were paid.', options)).toBeOnTheScreen();
});

test('a manual payment of other bills after a failure gets a new clientId', async () => {
  mockApi({
    'GET /bills': createPage([createBill(), createBill({ id: 'power', utility: 'power' })]),
    'POST /payments/manual': createErrorReply(503, 'unavailable', 'Try later.'),
  });
  await renderScreen(BillsScreen, HOUSE_OPTIONS);
  await pressButton('Record a payment');
  await pressButton(/Record 716,20/);

  fireEvent.press(await screen.findByRole('checkbox', { name: /Gas/ }));
  await pressButton(/Record 358,10/);

  const clientIds = listCalls('POST /payments/manual').map(({ body }) => body.clientId);
  expect(new Set(clientIds).size).toBe(2);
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
