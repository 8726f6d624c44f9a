import { act, screen } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/constants/limits';
import type { BillImportResponse } from '@/http/generated/api.schemas';
import { getSocket } from '@/testing/fakeSocket';
import { pressButton } from '@/testing/interactions';
import { createErrorReply, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { BillImportScreen } from './BillImportScreen';

const ROUTE = 'POST /bills/import';
const FILE = { uri: 'file:///april.csv', name: 'april.csv', mime: 'text/csv', size: 100 };
const PREVIEW: BillImportResponse = {
  isPublished: false,
  sheetName: 'April',
  sheetNames: ['April', 'May'],
  errorCount: 0,
  noticeCount: 0,
  problems: [],
  columns: [{ index: 3, heading: 'Security', sample: '200', meaning: null, isRemembered: false }],
  ignoredColumns: [],
  totalAmount: 60000,
  newAmount: 60000,
  newBillCount: 3,
  houseCount: 3,
  unchangedCount: 0,
  correctionCount: 0,
  corrections: [],
  batchId: null,
  creditCount: 0,
  creditAmount: 0,
  conflictCount: 0,
  services: [],
  unusualHouseCount: 0,
  unusualHouses: [],
};

async function renderPreview(reply: object = PREVIEW, file = FILE) {
  mockApi({ [ROUTE]: reply });
  const { services } = await renderScreen(BillImportScreen, { role: 'manager' });
  services.files.pickDocument.mockResolvedValue([file]);
  await pressButton('Choose a file');
}

function getLastFormField(name: string) {
  const body: unknown = listCalls(ROUTE).at(-1)?.body;
  return (body as FormData).get(name);
}

test('an error blocks publishing', async () => {
  const problem = {
    row: 7,
    severity: 'error',
    code: 'unknown_house',
    message: 'No house',
    hint: '',
  };
  await renderPreview({ ...PREVIEW, errorCount: 1, problems: [problem] });

  expect(await screen.findByRole('button', { name: 'Fix 1 error to publish' })).toBeDisabled();
});

test('an ignored column of numbers is named with its sum', async () => {
  await renderPreview({
    ...PREVIEW,
    ignoredColumns: [{ index: 4, heading: 'Debt', total: 900.5 }],
  });

  expect(await screen.findByText('“Debt”, adding up to 900,5')).toBeOnTheScreen();
});

test('a file without changes cannot be published', async () => {
  await renderPreview({ ...PREVIEW, newBillCount: 0, unchangedCount: 3 });
  await screen.findByText('3 bills are already published');

  expect(screen.getByRole('button', { name: 'Nothing to publish' })).toBeDisabled();
});

test('a changed column type is sent by column index', async () => {
  await renderPreview();

  await pressButton(/Security/);
  await pressButton('Other charge');

  expect(getLastFormField('columnMapping')).toBe('{"3":"other"}');
});

test('choosing another sheet resets the changed column types', async () => {
  await renderPreview();
  await pressButton(/Security/);
  await pressButton('Other charge');

  await pressButton('May');

  expect([getLastFormField('sheetName'), getLastFormField('columnMapping')]).toEqual(['May', '{}']);
});

test('changes made by hand are replaced only after the switch is turned on', async () => {
  await renderPreview({ ...PREVIEW, conflictCount: 1 });

  await pressButton('Use the file’s amounts');

  expect(getLastFormField('overwrite')).toBe('true');
});

test('a socket event does not upload the file again', async () => {
  await renderPreview();
  await screen.findByText('Publish 3 bills');

  await act(async () => getSocket().receiveEvent('bill:status'));
  await advanceTime(5000);

  expect(listCalls(ROUTE)).toHaveLength(1);
});

test('an unreadable file shows the server’s reason', async () => {
  await renderPreview(createErrorReply(422, 'unreadable_file', 'The file is damaged.'));

  expect(await screen.findByText('The file is damaged.')).toBeOnTheScreen();
});

test('an oversized file is not uploaded', async () => {
  await renderPreview(PREVIEW, { ...FILE, size: MAX_FILE_BYTES + 1 });
  await screen.findByText(/15 MB/);

  expect(listCalls(ROUTE)).toEqual([]);
});
