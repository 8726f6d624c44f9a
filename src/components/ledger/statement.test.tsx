import { screen } from '@testing-library/react-native';

import { InvoiceScreen } from '@/components/invoices/InvoiceScreen';
import type { StatementEntry } from '@/http/generated/api.schemas';
import { createBill, HOUSE_ID } from '@/testing/bills';
import { pressButton } from '@/testing/interactions';
import { listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { StatementScreen } from './StatementScreen';

const STATEMENT_ROUTE = `GET /houses/${HOUSE_ID}/statement` as const;
const params = { houseId: HOUSE_ID, period: '2027-04' };
const OPENING_CREDIT: StatementEntry = {
  type: 'adjustment',
  recordId: 'opening',
  date: '2027-01-01',
  amount: -600000,
  balance: -600000,
  isReversed: false,
  utility: null,
  label: null,
  period: null,
  method: null,
  reason: 'opening_balance',
  note: null,
};

beforeEach(() =>
  mockApi({
    [STATEMENT_ROUTE]: {
      houseNumber: '12',
      openingBalance: 0,
      entries: [OPENING_CREDIT],
      closingBalance: -600000,
    },
    'POST /adjustments/opening/reverse': {},
    [`GET /houses/${HOUSE_ID}/invoice`]: {
      period: '2027-04',
      houseNumber: '12',
      lines: [createBill({ paidAmount: 10000 })],
      payments: [
        { id: 'payment', date: '2027-05-04', amount: 10000, method: 'cash', reason: null },
      ],
      billedAmount: 35810,
      paidAmount: 10000,
      otherAmount: 0,
      balance: 25810,
    },
  }),
);

test('a negative balance is called an overpayment', async () => {
  await renderScreen(StatementScreen, { params });

  expect(await screen.findByText('Overpayment')).toBeOnTheScreen();
});

test('three months start on the first day of the month before last', async () => {
  await renderScreen(StatementScreen, { params, now: '2027-05-10T09:00:00Z' });

  await pressButton('3 months');

  expect(listCalls(STATEMENT_ROUTE).at(-1)?.params.from).toBe('2027-03-01');
});

test('an accountant reverses an adjustment after a confirmation', async () => {
  await renderScreen(StatementScreen, { params, role: 'accountant' });

  await pressButton(/Opening balance/);
  await pressButton('Reverse');

  expect(listCalls('POST /adjustments/opening/reverse')).toHaveLength(1);
});

test('an invoice shows its partial payment and what is left', async () => {
  await renderScreen(InvoiceScreen, { params });

  expect(await screen.findByText('Partly paid')).toBeOnTheScreen();
  expect(screen.getByText(/258,10/)).toBeOnTheScreen();
});

test('an invoice is shared as a PDF', async () => {
  const { services } = await renderScreen(InvoiceScreen, { params });

  await pressButton('Share as PDF');

  expect(services.files.downloadFile.mock.calls[0]?.[0].url).toContain(
    '/invoice/pdf?period=2027-04',
  );
});
