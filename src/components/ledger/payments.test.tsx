import { fireEvent, screen } from '@testing-library/react-native';

import { PaymentScreen } from '@/components/payments/PaymentScreen';
import type { BillOverviewResponse } from '@/http/generated/api.schemas';
import { createBill, createPayment } from '@/testing/bills';
import { pressButton } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen, setOffline } from '@/testing/renderScreen';

import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';

const PAYMENT_URL = 'https://pay.sadyba.test/payment';
const SERVER_ERROR = createErrorReply(503, 'unavailable', 'Try again later.');
const PENDING_BILL = createBill({ id: 'water', utility: 'water', status: 'pending' });
const ATTEMPT = { id: 'attempt', amount: 71620, createdAt: '2027-05-10T08:00:00Z' };
const BILLS = [createBill(), createBill({ id: 'power', utility: 'power' }), PENDING_BILL];

function mockBills(overview: Partial<BillOverviewResponse> = {}) {
  mockApi({
    'GET /bills': createPage(BILLS),
    'GET /bills/gas': createBill(),
    'GET /bills/water': PENDING_BILL,
    'GET /bills/overview': {
      dueAmount: 71620,
      balance: 71620,
      adjustmentAmount: 0,
      pendingPayments: [],
      dueCount: 2,
      dueBillIds: ['gas', 'power'],
      overdueCount: 0,
      pendingCount: 1,
      canPayOnline: true,
      months: [{ period: '2027-04', amount: 107430 }],
      ...overview,
    },
    'POST /payments': { ...createPayment({ status: 'pending' }), paymentUrl: PAYMENT_URL },
  });
}

function listPaymentFields(name: 'billIds' | 'clientId' | 'amount' | 'isConfirmed') {
  return listCalls('POST /payments').map(({ body }) => body[name]);
}

async function toggleBill(name: RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

beforeEach(() => mockBills());

describe('Payments', () => {
  test('pays every due bill in one payment', async () => {
    const { services } = await renderScreen(BillsScreen);

    await pressButton('Pay 2 bills');

    expect(listPaymentFields('billIds')).toEqual([['gas', 'power']]);
    expect(services.openBrowser).toHaveBeenCalledWith(PAYMENT_URL);
  });

  test('pays only the selected bills', async () => {
    await renderScreen(BillsScreen);

    await pressButton('Choose bills');
    await toggleBill(/Gas/);
    await pressButton(/Pay 358,10/);

    expect(listPaymentFields('billIds')).toEqual([['power']]);
  });

  test('a retry repeats the clientId', async () => {
    mockApi({ 'POST /payments': SERVER_ERROR });
    await renderScreen(BillsScreen);

    await pressButton('Pay 2 bills');
    await pressButton('Pay 2 bills');

    const [firstId, secondId] = listPaymentFields('clientId');
    expect(secondId).toBe(firstId);
  });

  test('a different selection after a failure gets a new clientId', async () => {
    mockApi({ 'POST /payments': SERVER_ERROR });
    await renderScreen(BillsScreen);
    await pressButton('Choose bills');
    await pressButton(/Pay 716,20/);

    await toggleBill(/Gas/);
    await pressButton(/Pay 358,10/);

    expect(new Set(listPaymentFields('clientId')).size).toBe(2);
  });

  test('describes each bar of the chart to screen readers', async () => {
    await renderScreen(BillsScreen);

    expect(await screen.findByLabelText(/April 2027: 1\s074,30/)).toBeOnTheScreen();
  });

  test('retries an open checkout in one tap', async () => {
    mockBills({ pendingPayments: [ATTEMPT] });
    await renderScreen(BillsScreen);

    await pressButton('Pay again');

    expect(listPaymentFields('isConfirmed')).toEqual([true]);
  });

  test('cancels an open checkout', async () => {
    mockBills({ pendingPayments: [ATTEMPT] });
    mockApi({ 'POST /payments/attempt/cancel': createPayment({ status: 'cancelled' }) });
    await renderScreen(BillsScreen);

    await pressButton(/awaits confirmation/);
    await pressButton('Cancel the attempt');

    expect(listCalls('POST /payments/attempt/cancel')).toHaveLength(1);
  });

  test('pays an opening debt although there is no bill', async () => {
    mockBills({ balance: 90000, dueAmount: 90000, adjustmentAmount: 90000, dueBillIds: [] });
    mockApi({ 'GET /bills': createPage([]) });
    await renderScreen(BillsScreen);

    await pressButton(/Pay 900,00/);

    expect(listPaymentFields('amount')).toEqual([90000]);
  });

  test('shows an overpayment', async () => {
    mockBills({ balance: -50000, dueAmount: 0, dueCount: 0, dueBillIds: [] });
    await renderScreen(BillsScreen);

    expect(await screen.findByText(/500,00\s₴ overpaid/)).toBeOnTheScreen();
  });

  test('explains when the town has no payment page', async () => {
    mockBills({ canPayOnline: false });
    await renderScreen(BillsScreen);

    expect(await screen.findByText(/Online payment isn’t set up/)).toBeOnTheScreen();
  });

  test('disables paying offline', async () => {
    await renderScreen(BillsScreen);
    await screen.findByText('Pay 2 bills');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Pay 2 bills' })).toBeDisabled();
  });
});

describe('a pending bill', () => {
  beforeEach(() =>
    mockApi({ 'POST /payments': createErrorReply(409, 'payment_pending', 'Started.') }),
  );

  test('is not paid again when the user heeds the warning', async () => {
    await renderScreen(BillScreen, { params: { id: 'water' } });

    await pressButton('Pay again');
    await pressButton('Wait');

    expect(listPaymentFields('isConfirmed')).toEqual([undefined]);
  });

  test('is paid again when the user confirms the warning', async () => {
    await renderScreen(BillScreen, { params: { id: 'water' } });

    await pressButton('Pay again');
    await pressButton('Pay anyway');

    expect(listPaymentFields('isConfirmed')).toEqual([undefined, true]);
  });
});

describe('the confirmation', () => {
  const options = { params: { id: 'payment' } };

  test('is shared as an image', async () => {
    mockApi({ 'GET /payments/payment': createPayment() });
    const { services } = await renderScreen(PaymentScreen, options);

    await pressButton('Share confirmation');

    expect(services.sharing.shareViewAsImage).toHaveBeenCalled();
  });

  test('shows an absolute date in town time', async () => {
    mockApi({ 'GET /payments/payment': createPayment() });
    await renderScreen(PaymentScreen, options);

    expect(await screen.findByText('10 May 2027, 11:02')).toBeOnTheScreen();
  });

  test('cannot be shared before the payment succeeds', async () => {
    mockApi({ 'GET /payments/payment': createPayment({ status: 'pending' }) });
    await renderScreen(PaymentScreen, options);
    await screen.findByText('Pending');

    expect(screen.queryByText('Share confirmation')).toBeNull();
  });
});
