import { waitFor } from '@testing-library/react-native';

import { NetworkError } from '@/http/errors';
import { getTown } from '@/http/generated/api';
import { PERSISTED, queryClient } from '@/http/queryClient';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import { getSocket } from '@/testing/fakeSocket';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { createMembership, launchApp } from '@/testing/session';

import type { SessionManager } from './SessionManager';
import type { Services } from './types';

const BILLS_KEY = ['bills', 'list'] as const;

function cacheBills() {
  return queryClient.fetchQuery({ queryKey: BILLS_KEY, queryFn: () => ['water'], meta: PERSISTED });
}

function restartApp(manager: SessionManager, services: Services) {
  manager.stopSession();
  queryClient.clear();
  useSessionStore.setState({ session: null });
  return launchApp(services);
}

async function queueUnsentPanic(manager: SessionManager) {
  mockApi({ 'POST /security/panic': NETWORK_FAILURE });
  await manager.queue?.enqueueItem('panic', { pressedAt: '2027-05-10T09:00:00Z' });
  await waitFor(() => expect(listCalls('POST /security/panic')).not.toEqual([]));
}

test('a restart restores the session and cached data with no network', async () => {
  const services = createFakeServices();
  const manager = await launchApp(services, 'owner');
  await cacheBills();

  await restartApp(manager, services);

  expect(useSessionStore.getState().session?.token).toBe('owner-token');
  expect(queryClient.getQueryData(BILLS_KEY)).toEqual(['water']);
});

test("a reinstall discards the keychain's old session", async () => {
  const services = createFakeServices();
  const manager = await launchApp(services, 'owner');
  usePreferencesStore.setState({ hasLaunched: false });

  await restartApp(manager, services);

  expect(useSessionStore.getState().session).toBeNull();
});

test('an unreadable keychain entry starts the app signed out', async () => {
  const services = createFakeServices();
  const manager = await launchApp(services, 'owner');
  services.secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt the value'));

  await restartApp(manager, services);

  expect(useSessionStore.getState().session).toBeNull();
});

test('a 401 ends the session', async () => {
  await launchApp(createFakeServices(), 'owner');
  mockApi({ 'GET /town': createErrorReply(401, 'unauthorized', 'Sign in again.') });

  await expect(getTown()).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session).toBeNull();
});

test('ending the session clears downloads', async () => {
  const services = createFakeServices();
  const manager = await launchApp(services, 'owner');

  await manager.endSession();

  expect(services.files.clearDownloads).toHaveBeenCalled();
});

test('a refused socket ends the session', async () => {
  mockApi({ 'GET /me/memberships': createPage([createMembership('owner')]) });
  await launchApp(createFakeServices(), 'owner');

  await waitFor(() => expect(listCalls('GET /me/memberships')).not.toEqual([]));
  mockApi({ 'GET /me/memberships': createErrorReply(401, 'unauthorized', 'Sign in again.') });

  getSocket().receiveEvent('connect_error', new Error('unauthorized'));

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});

describe('after one user signs out and another signs in', () => {
  test("the first user's cache is gone, also after a restart", async () => {
    const services = createFakeServices();
    const firstManager = await launchApp(services, 'owner');
    await cacheBills();
    await firstManager.signOut();

    await restartApp(await launchApp(services, 'guard'), services);

    expect(queryClient.getQueryData(BILLS_KEY)).toBeUndefined();
  });

  test("the first user's queue is neither shown nor sent", async () => {
    const services = createFakeServices();
    const firstManager = await launchApp(services, 'owner');
    await queueUnsentPanic(firstManager);
    await firstManager.signOut();

    const secondManager = await launchApp(services, 'resident');
    await secondManager.queue?.flushQueue();

    expect(secondManager.queue?.store.getState().items).toEqual([]);
    expect(listCalls('POST /security/panic').map((call) => call.token)).not.toContain(
      'resident-token',
    );
  });

  test('a late response to the first user is discarded', async () => {
    const services = createFakeServices();
    const firstManager = await launchApp(services, 'owner');
    mockApi({
      'GET /town': async () => {
        await firstManager.signOut();
        await launchApp(services, 'resident');
        return { name: 'Private' };
      },
    });

    await expect(getTown()).rejects.toEqual(new NetworkError('session_changed'));
  });
});

test('the queue resumes when its user signs in again after a 401', async () => {
  const services = createFakeServices();
  const manager = await launchApp(services, 'owner');
  mockApi({ 'POST /security/panic': createErrorReply(401, 'unauthorized', 'Sign in again.') });
  await manager.queue?.enqueueItem('panic', { pressedAt: '2027-05-10T09:00:00Z' });
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());

  mockApi({ 'POST /security/panic': {} });
  const nextManager = await launchApp(services, 'owner');

  await waitFor(() => expect(nextManager.queue?.store.getState().items).toEqual([]));
  expect(listCalls('POST /security/panic')).toHaveLength(2);
});
