import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { mockApi, NETWORK_FAILURE } from '@/testing/mockApi';

import { sendRequest } from './client';

test('a request that gets no response marks the server unreachable', async () => {
  mockApi({ 'GET /health': NETWORK_FAILURE });

  await expect(sendRequest({ url: '/health' })).rejects.toMatchObject({ reason: 'unreachable' });

  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});

test('a network error once the timeout has passed is a timeout', async () => {
  jest.useFakeTimers();
  mockApi({
    'GET /health': () => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return NETWORK_FAILURE;
    },
  });

  await expect(sendRequest({ url: '/health' })).rejects.toMatchObject({ reason: 'timeout' });

  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});

test('an aborted request leaves the server reachable', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(sendRequest({ url: '/health', signal: controller.signal })).rejects.toMatchObject({
    reason: 'aborted',
  });

  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});
