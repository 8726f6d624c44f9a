import { waitFor } from '@testing-library/react-native';

import { NetworkError } from '@/http/errors';
import { getTown } from '@/http/generated/api';
import { PERSISTED, queryClient } from '@/http/queryClient';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { createMembership, createUser, launchApp } from '@/testing/session';
import { createVersion1Database } from '@/testing/version1Database';

import { SESSION_STORAGE_KEY, type SessionManager } from './SessionManager';
import type { Services } from './types';

const BILLS_KEY = ['bills', 'list'] as const;
const PANIC = 'POST /security/panic';
const SECOND_HOUSE = createMembership('owner', { id: 'second', houseNumber: '14' });

async function launchWithTwoHouses(services = createFakeServices()) {
  mockApi({ 'GET /me/memberships': createPage([createMembership('owner'), SECOND_HOUSE]) });
  const manager = await launchApp(services, 'owner');
  await waitFor(() => expect(useSessionStore.getState().membershipIds).toHaveLength(2));
  return manager;
}

function cacheBills(bills: string[]) {
  return queryClient.fetchQuery({ queryKey: BILLS_KEY, queryFn: () => bills, meta: PERSISTED });
}

function restartOffline(manager: SessionManager, services: Services) {
  manager.stopSession();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  mockApi({ 'GET /me/memberships': NETWORK_FAILURE });
  return launchApp(services);
}

async function queueUnsentPanic(manager: SessionManager) {
  mockApi({ [PANIC]: NETWORK_FAILURE });
  await manager.queue?.enqueueItem('panic', { pressedAt: '2027-05-10T09:00:00Z' });
  await manager.queue?.flushQueue();
}

async function endFirstMembership() {
  mockApi({
    'GET /me/memberships': createPage([SECOND_HOUSE]),
    'GET /town': createErrorReply(403, 'membership_ended', 'No access.'),
  });
  await getTown().catch(() => undefined);
  await waitFor(() => expect(useSessionStore.getState().session?.userId).toBe('second'));
}

test('a request names the selected membership', async () => {
  const manager = await launchWithTwoHouses();
  mockApi({ 'GET /town': {} });

  await manager.selectMembership('second');
  await getTown();

  expect(listCalls('GET /town')[0]?.membershipId).toBe('second');
});

test("a membership starts without another one's data", async () => {
  const manager = await launchWithTwoHouses();
  await cacheBills(['water']);

  await manager.selectMembership('second');

  expect(queryClient.getQueryData(BILLS_KEY)).toBeUndefined();
});

test('each membership opens its own cache offline, after a restart', async () => {
  const services = createFakeServices();
  const firstManager = await launchWithTwoHouses(services);
  await cacheBills(['water']);
  await firstManager.selectMembership('second');
  await cacheBills(['gas']);

  const manager = await restartOffline(firstManager, services);
  const billsAtStart = queryClient.getQueryData(BILLS_KEY);
  await manager.selectMembership('owner');

  expect([billsAtStart, queryClient.getQueryData(BILLS_KEY)]).toEqual([['gas'], ['water']]);
});

test('a late response to the previous membership is discarded', async () => {
  const manager = await launchWithTwoHouses();
  mockApi({
    'GET /town': async () => {
      await manager.selectMembership('second');
      return { name: 'Private' };
    },
  });

  await expect(getTown()).rejects.toEqual(new NetworkError('session_changed'));
});

test('a queued panic keeps its membership across a switch and a restart', async () => {
  const services = createFakeServices();
  const firstManager = await launchWithTwoHouses(services);
  await queueUnsentPanic(firstManager);
  await firstManager.selectMembership('second');
  mockApi({ [PANIC]: {} });

  const manager = await restartOffline(firstManager, services);

  await waitFor(() => expect(manager.queue?.store.getState().items).toEqual([]));
  expect(new Set(listCalls(PANIC).map((call) => call.membershipId))).toEqual(new Set(['owner']));
  expect(queryClient.getQueryData(['incidents', 'active'])).toBeUndefined();
});

test('an ended membership is left, and its data is deleted from the phone', async () => {
  const services = createFakeServices();
  await queueUnsentPanic(await launchWithTwoHouses(services));
  await cacheBills(['water']);
  const database = await services.openDatabase();

  await endFirstMembership();

  const statement = `SELECT 1 FROM cache_entries WHERE user_id = 'owner'
    UNION ALL SELECT 1 FROM queue_items`;
  await waitFor(async () => expect(await database.getAllAsync(statement, [])).toEqual([]));
});

test('the session and queue that version 0.2.0 stored open whole', async () => {
  const services = createFakeServices();
  usePreferencesStore.setState({ hasLaunched: true });
  const storedSession = { token: 'old-token', user: createUser('owner') };
  await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(storedSession));
  await createVersion1Database(services, {
    userId: 'owner',
    cachedQueries: { '["bills","list"]': ['water'] },
    kind: 'panic',
    channel: 'panic',
    payload: { pressedAt: '2027-05-10T09:00:00Z' },
  });
  mockApi({ [PANIC]: {} });

  await (await launchApp(services)).queue?.flushQueue();

  expect(listCalls(PANIC)).toMatchObject([
    { token: 'old-token', membershipId: 'owner', body: { clientId: 'c1' } },
  ]);
});
