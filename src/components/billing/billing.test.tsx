import { screen } from '@testing-library/react-native';

import { NewTariffScreen } from '@/components/tariffs/NewTariffScreen';
import type { BillBatchResponse, BillingRunResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { BillBatchScreen } from './BillBatchScreen';
import { BillingRunScreen } from './BillingRunScreen';

const RUN_ROUTE = 'POST /billing-runs';
const PREVIEW: BillingRunResponse = {
  batchId: null,
  isPublished: false,
  totalAmount: 66000,
  newAmount: 66000,
  newBillCount: 3,
  houseCount: 3,
  unchangedCount: 0,
  correctionCount: 0,
  corrections: [],
  creditCount: 0,
  creditAmount: 0,
  conflictCount: 0,
  services: [{ utility: 'waste', label: null, amount: 66000, previousAmount: 60000 }],
  unusualHouseCount: 0,
  unusualHouses: [],
  errorCount: 0,
  noticeCount: 0,
  problems: [],
};
const BATCH: BillBatchResponse = {
  id: 'batch-1',
  source: 'run',
  period: '2027-04',
  dueDate: '2027-05-20',
  fileName: null,
  newBillCount: 3,
  correctionCount: 0,
  creditCount: 0,
  amount: 66000,
  createdByName: 'Halyna',
  createdAt: '2027-05-02T09:00:00Z',
  undoneAt: null,
};

async function renderRun(preview = PREVIEW): Promise<void> {
  mockApi({ [RUN_ROUTE]: preview });
  await renderScreen(BillingRunScreen, { role: 'accountant' });
}

test('a run is previewed before it is published', async () => {
  await renderRun();

  await pressButton('Publish 3 bills');

  const calls = listCalls(RUN_ROUTE).slice(0, 2);
  expect(calls.map(({ body }) => [body.period, body.dryRun])).toEqual([
    ['2027-04', true],
    ['2027-04', false],
  ]);
});

test('a service is compared with last month', async () => {
  await renderRun();

  expect(await screen.findByText(/Last month 600,00.*\+10%/)).toBeVisible();
});

test('an error blocks the run', async () => {
  await renderRun({ ...PREVIEW, errorCount: 2 });

  expect(await screen.findByRole('button', { name: 'Fix 2 errors to publish' })).toBeDisabled();
});

test('a batch is undone only after a confirmation', async () => {
  const undoRoute = 'POST /bill-batches/batch-1/undo';
  mockApi({ 'GET /bill-batches/batch-1': BATCH, [undoRoute]: BATCH });
  await renderScreen(BillBatchScreen, { role: 'accountant', params: { id: BATCH.id } });

  await pressButton('Undo all of it');
  expect(listCalls(undoRoute)).toHaveLength(0);

  await pressButton('Yes, undo');
  expect(listCalls(undoRoute)).toHaveLength(1);
});

test('a tariff is sent with its rate as typed', async () => {
  mockApi({ 'POST /tariffs': {} });
  await renderScreen(NewTariffScreen, { role: 'accountant' });

  await typeText('Rate, ₴', '1 500,125');
  await pressButton('Save');

  expect(listCalls('POST /tariffs')[0]?.body).toMatchObject({ rate: '1 500,125', nightRate: null });
});
