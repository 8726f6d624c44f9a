import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import * as signedInLayout from '@/app/(app)/_layout';
import { PanicButton } from '@/components/alarms/PanicButton';
import { RootLayout } from '@/components/layout/RootLayout';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { ServicesContext } from '@/hooks/useServices';
import type { MembershipResponse } from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import { getSocket } from '@/testing/fakeSocket';
import { pressButton, typeText } from '@/testing/interactions';
import { type ApiCall, createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';
import { createIncident } from '@/testing/securityEvents';
import { createMembership, createUser, launchApp } from '@/testing/session';

import { AddMembershipScreen } from './AddMembershipScreen';
import { EmailChangeScreen } from './EmailChangeScreen';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

const FIRST_HOUSE = createMembership('owner');
const SECOND_HOUSE = createMembership('owner', { id: 'second', houseNumber: '14' });

function getSelectedId() {
  return useSessionStore.getState().session?.userId;
}

/** Starts the whole app as the owner of house 12, who also has `otherMemberships`. */
async function renderApp(...otherMemberships: MembershipResponse[]) {
  const memberships = [FIRST_HOUSE, ...otherMemberships];
  const services = createFakeServices();
  (await launchApp(services, 'owner')).stopSession();
  useSessionStore.setState({ session: null });
  queryClient.clear();
  mockApi({
    'GET /me/memberships': createPage(memberships),
    'GET /me': ({ membershipId }: ApiCall) =>
      createUser(
        'owner',
        memberships.find(({ id }) => id === membershipId),
      ),
  });
  const app = renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <RootLayout />
      </ServicesContext>
    ),
    '(app)/_layout': signedInLayout,
    '(app)/(tabs)/_layout': () => (
      <TabScreen title="Home">
        <PanicButton />
      </TabScreen>
    ),
    '(app)/(tabs)/index': () => null,
    '(app)/(stack)/passes/index': () => null,
    '(auth)/welcome': WelcomeScreen,
    '(auth)/_layout': WelcomeScreen,
  });
  await screen.findByText('Home');
  await act(async () => getSocket().receiveEvent('connect'));
  await advanceTime(100);
  return { services, getPathname: () => app.getPathname() };
}

test('one membership shows no switcher', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /^Switch/ })).toBeNull();
});

test('the switcher shows where something waits', async () => {
  await renderApp({ ...SECOND_HOUSE, unreadNotificationCount: 3 });

  await pressButton(/^Switch.*Something is waiting/);

  expect(screen.getByRole('radio', { name: 'House 14' })).toHaveTextContent(/3 new/);
});

test('Panic names the house that it will report', async () => {
  await renderApp(SECOND_HOUSE);

  await pressButton('Panic');

  expect(screen.getByText('Call the guard to House 12 · Sosnovyi Bir?')).toBeOnTheScreen();
});

test('a tapped push opens its record in its own membership', async () => {
  const { services, getPathname } = await renderApp(SECOND_HOUSE);
  const [receivePush] = services.push.onReceive.mock.lastCall;

  await act(async () =>
    receivePush({ notificationId: 'n1', userId: 'second', path: '/passes', isTapped: true }),
  );
  await advanceTime(100);

  expect([getSelectedId(), getPathname()]).toEqual(['second', '/passes']);
});

test('a guard hears and answers a panic while their house is selected', async () => {
  const route = 'POST /security/events/incident-1/acknowledge';
  mockApi({
    'GET /security/open-incidents': { ...createPage([createIncident()]), offlineHubs: null },
  });
  const { services } = await renderApp(createMembership('guard'));

  await pressButton('Responding');

  expect(services.deviceControl.startSiren).toHaveBeenCalled();
  expect(listCalls(route).map((call) => call.membershipId)).toEqual(['guard']);
});

test("another house's visitor is answered as that house", async () => {
  const visitor = { id: 'e1', guestName: 'Courier', createdAt: new Date().toISOString() };
  mockApi({
    'GET /entry-requests': ({ membershipId }: ApiCall) =>
      createPage(membershipId === 'second' ? [visitor] : []),
  });
  await renderApp(SECOND_HOUSE);
  await advanceTime(1000);

  await pressButton('Let in');

  expect(listCalls('PUT /entry-requests/e1/decision')[0]?.membershipId).toBe('second');
});

test('an account with no membership left is told why it is signed out', async () => {
  await renderApp();
  mockApi({ 'GET /me/memberships': createErrorReply(401, 'no_memberships', 'The house is sold.') });

  await act(async () => getSocket().receiveEvent('disconnect', 'io server disconnect'));

  expect(await screen.findByText('The house is sold.')).toBeOnTheScreen();
});

test("an invite link's code adds a membership and selects it", async () => {
  mockApi({ 'GET /me/memberships': createPage([FIRST_HOUSE]) });
  await renderScreen(AddMembershipScreen, { params: { code: 'K7MQ2XHD' } });
  mockApi({ 'POST /me/memberships': SECOND_HOUSE });

  await pressButton('Join');
  await advanceTime(100);

  expect(listCalls('POST /me/memberships')[0]?.body).toEqual({ inviteCode: 'K7MQ2XHD' });
  expect(getSelectedId()).toBe('second');
});

test('the e-mail changes with the code sent to the new address', async () => {
  mockApi({ 'POST /me/email/request': {}, 'POST /me/email/verify': {} });
  await renderScreen(EmailChangeScreen);
  await typeText('New e-mail', 'new@sadyba.test');
  await pressButton('Send code');

  await typeText('Code from the e-mail', '123456');
  await advanceTime(100);

  expect(listCalls('POST /me/email/verify')[0]?.body).toEqual({
    email: 'new@sadyba.test',
    code: '123456',
  });
});
