import { screen } from '@testing-library/react-native';

import type { AuditEntryResponse } from '@/http/generated/api.schemas';
import { pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { AuditTrail } from './AuditTrail';

const ENTRY: AuditEntryResponse = {
  id: 'entry-1',
  actorId: 'manager',
  actorName: 'Iryna Shevchenko',
  action: 'house.updated',
  recordId: 'house-12',
  houseId: 'house-12',
  memberId: null,
  text: 'House 12 was changed — contact name',
  before: { contactName: null },
  after: { contactName: 'Taras' },
  createdAt: '2027-05-10T09:00:00Z',
};

function HouseTrail() {
  return <AuditTrail recordId="house-12" />;
}

beforeEach(() => mockApi({ 'GET /audit-entries': createPage([ENTRY]) }));

test('shows the sentence, its author and the town’s time', async () => {
  await renderScreen(HouseTrail, { role: 'manager' });

  expect(await screen.findByText(ENTRY.text)).toBeVisible();
  expect(screen.getByText(/^Iryna Shevchenko · .*12:00$/)).toBeVisible();
});

test('shows the contact that the sentence omits', async () => {
  await renderScreen(HouseTrail, { role: 'manager' });

  expect(await screen.findByText('Taras')).toBeVisible();
});

test('requests the entries of its record', async () => {
  await renderScreen(HouseTrail, { role: 'manager' });

  expect(listCalls('GET /audit-entries')[0]?.params).toMatchObject({ recordId: 'house-12' });
});

test('links to the log when there are more entries', async () => {
  mockApi({
    'GET /audit-entries': createPage(['a', 'b', 'c', 'd'].map((id) => ({ ...ENTRY, id }))),
  });
  const { getPathname } = await renderScreen(HouseTrail, { role: 'manager' });

  await pressButton('All changes');

  expect(getPathname()).toBe('/audit-log');
});

test('requests nothing for another role', async () => {
  await renderScreen(HouseTrail, { role: 'accountant' });

  expect(listCalls('GET /audit-entries')).toHaveLength(0);
});
