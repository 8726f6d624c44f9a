import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { SignOutButton } from '@/components/more/SignOutButton';
import { recordServerTime } from '@/stores/useServerClockStore';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi, NETWORK_FAILURE } from '@/testing/mockApi';
import { buildPass } from '@/testing/passes';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { GateScreen } from './GateScreen';
import { UnmatchedExitScreen } from './UnmatchedExitScreen';
import { VisitorsScreen } from './VisitorsScreen';

const SEARCH_LABEL = 'Code, plate, guest or house';
const VISITORS = ['Roofers', 'Nanny'].map((guestName, index) => ({
  id: `entry-${index}`,
  guestName,
  enteredAt: `2027-05-10T0${index}:00:00Z`,
  isInside: true,
}));

function renderAsGuard(Screen: ComponentType, now?: string, pass = buildPass()) {
  mockApi({
    'GET /passes': createPage([pass]),
    'GET /cars': createPage([{ id: 'car-1', plate: 'KA 7015 OM', houseNumber: '12' }]),
    'GET /houses': createPage([{ id: 'house-47', address: '47, Lypova' }]),
    'GET /pass-entries/inside': createPage(VISITORS),
    'GET /handover-notes': createPage([
      { id: 'note-1', guardName: 'Ihor', text: 'Barrier sticks', writtenAt: '2027-05-10T05:00Z' },
    ]),
    'POST /pass-entries': { id: 'entry-9' },
  });
  return renderScreen(Screen, { role: 'guard', now });
}

test('shows the handover note', async () => {
  await renderAsGuard(GateScreen);

  expect(await screen.findByText('Barrier sticks')).toBeVisible();
});

test('logs emergency services in one tap', async () => {
  await renderAsGuard(GateScreen);
  await pressButton('Emergency services');

  expect(listCalls('POST /pass-entries')).toMatchObject([{ body: { reason: 'emergency' } }]);
});

test('names the house of an emergency afterwards', async () => {
  mockApi({ 'PUT /pass-entries/entry-9/house': {} });
  await renderAsGuard(GateScreen);
  await pressButton('Emergency services');
  await typeText('House number or street', '47');
  await pressButton('House 47, Lypova');

  expect(listCalls('PUT /pass-entries/entry-9/house')[0]?.body).toEqual({ houseId: 'house-47' });
});

test('recognizes a resident’s car offline', async () => {
  await renderAsGuard(GateScreen);
  await screen.findByText(/List updated/);
  await setOffline(true);
  await typeText(SEARCH_LABEL, '7о15');

  expect(screen.getByText('Car of house 12')).toBeVisible();
});

test('refuses a pass outside its hours', async () => {
  const schedule = { weekdays: [1, 2, 3, 4, 5], startTime: '18:00', endTime: '22:00' };
  await renderAsGuard(GateScreen, undefined, buildPass({ type: 'permanent', schedule }));
  await typeText(SEARCH_LABEL, '4821');

  expect(await screen.findByText('Only Mon–Fri, 18:00–22:00')).toBeVisible();
});

test('admits by the server’s clock when the phone is a day ahead', async () => {
  await renderAsGuard(GateScreen, '2027-05-11T09:00:00Z');
  await act(async () => recordServerTime('Mon, 10 May 2027 09:00:00 GMT', 100));
  await typeText(SEARCH_LABEL, '4821');

  expect(await screen.findByRole('button', { name: 'Mark used' })).toBeVisible();
});

test('a double tap logs the exit of one visitor', async () => {
  mockApi({ 'POST /pass-entries/entry-0/exit': NETWORK_FAILURE });
  await renderAsGuard(VisitorsScreen);
  await typeText('Plate, guest or house', 'roofers');
  await pressButton('Exit');
  await typeText('Plate, guest or house', '');
  await pressButton('Exit');

  expect(screen.queryByText('Roofers')).toBeNull();
  expect(screen.getByText('Nanny')).toBeVisible();
});

test('an exit without an entry needs a plate or a name', async () => {
  await renderAsGuard(UnmatchedExitScreen);
  await pressButton('Log the exit');

  expect(await screen.findByText('Enter a plate or a name.')).toBeVisible();
});

test('the sign-out warning names an unsent record', async () => {
  await renderAsGuard(() => (
    <>
      <GateScreen />
      <SignOutButton />
    </>
  ));
  mockApi({ 'POST /pass-entries': NETWORK_FAILURE });
  await pressButton('Emergency services');
  await pressButton('Don’t know');
  await advanceTime(500);
  await pressButton('Sign out');

  expect(await screen.findByText(/Gate records not sent yet: 1/)).toBeVisible();
});
