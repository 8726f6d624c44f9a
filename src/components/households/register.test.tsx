import { screen } from '@testing-library/react-native';

import { HOUSE } from '@/testing/households';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { AuditLogScreen } from './AuditLogScreen';
import { EditHouseScreen } from './EditHouseScreen';
import { HouseScreen } from './HouseScreen';
import { HousesScreen } from './HousesScreen';

const OPTIONS = { role: 'accountant', params: { id: HOUSE.id } } as const;
const STREET_HOUSE = { ...HOUSE, street: 'Lypova', address: '12, Lypova' };
const EMPTY_HOUSE = { ...STREET_HOUSE, ownerId: null, ownerName: null, memberCount: 0 };

beforeEach(() => {
  mockApi({
    'GET /houses': createPage([STREET_HOUSE]),
    'GET /houses/house-12': STREET_HOUSE,
    'PATCH /houses/house-12': STREET_HOUSE,
  });
});

test('the list names a house with its street', async () => {
  await renderScreen(HousesScreen, OPTIONS);

  expect(await screen.findByText('House 12, Lypova')).toBeVisible();
});

test('the archive filter requests archived houses', async () => {
  await renderScreen(HousesScreen, OPTIONS);

  await pressButton('Archive');

  expect(listCalls('GET /houses').at(-1)?.params).toMatchObject({ isArchived: true });
});

test('a plot is shown in square metres and in sotkas', async () => {
  await renderScreen(HouseScreen, OPTIONS);

  expect(await screen.findByText(/^1\s200\sm² · 12\ssot\.$/)).toBeVisible();
});

test('an accountant gets no members, invites, requests, hub or transfer', async () => {
  await renderScreen(HouseScreen, OPTIONS);

  expect(await screen.findByText('Account number')).toBeVisible();
  expect(screen.queryByText(/Members|Invite|Requests|Alarm hub|Transfer/)).toBeNull();
});

test('the form sends the changed area and resident count', async () => {
  await renderScreen(EditHouseScreen, OPTIONS);

  await typeText('Plot area, m²', '1 250,5');
  await typeText('Number of residents', '4');
  await pressButton('Save');

  expect(listCalls('PATCH /houses/house-12')[0]?.body).toEqual({
    plotArea: '1 250,5',
    residentCount: 4,
  });
});

test('the form refuses an area that is not a number', async () => {
  await renderScreen(EditHouseScreen, OPTIONS);

  await typeText('Floor area, m²', 'large');
  await pressButton('Save');

  expect(await screen.findByText(/^Enter a number/)).toBeVisible();
});

test('a house with members can be neither archived nor deleted', async () => {
  await renderScreen(HouseScreen, OPTIONS);

  expect(await screen.findByText('Meters')).toBeVisible();
  expect(screen.queryByText(/Archive the house|Delete the house/)).toBeNull();
});

test('a house without history is deleted after a confirmation', async () => {
  mockApi({
    'GET /houses/house-12': { ...EMPTY_HOUSE, isDeletable: true },
    'DELETE /houses/house-12': {},
  });
  await renderScreen(HouseScreen, OPTIONS);

  await pressButton(/Delete the house/);
  expect(listCalls('DELETE /houses/house-12')).toHaveLength(0);
  await pressButton('Delete for good');

  expect(listCalls('DELETE /houses/house-12')).toHaveLength(1);
});

test('the change log narrows to a chosen house', async () => {
  mockApi({ 'GET /audit-entries': createPage([]) });
  await renderScreen(AuditLogScreen, { role: 'manager' });

  await pressButton('One house');
  await pressButton(/House 12/);

  expect(listCalls('GET /audit-entries').at(-1)?.params).toMatchObject({ houseId: HOUSE.id });
});
