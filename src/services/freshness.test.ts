import { type QueryKey, QueryObserver } from '@tanstack/react-query';

import { REFRESH_DELAYS_MS } from '@/constants/resources';
import { queryClient } from '@/http/queryClient';
import { registerCleanup } from '@/testing/resetApp';

import { cancelScheduledRefreshes, handleServerEvent, scheduleRefresh } from './freshness';

const { town, reconnect } = REFRESH_DELAYS_MS;

/** Subscribes to a query whose fetch takes `latencyMs`. */
function observeQuery(queryKey: QueryKey, data: object = {}, latencyMs = 0) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, latencyMs, data)));
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  const unsubscribe = observer.subscribe(() => undefined);
  registerCleanup(unsubscribe);
  return { queryFn, observer, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  registerCleanup(cancelScheduledRefreshes);
});

test('an emergency is refetched without delay', async () => {
  const { queryFn } = observeQuery(['incidents', 'open']);

  handleServerEvent('incident:changed', { incidentId: 'incident-1' });
  await jest.advanceTimersByTimeAsync(1);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a burst of town-wide events causes one refetch', async () => {
  const { queryFn } = observeQuery(['posts', 'list']);

  for (let index = 0; index < 10; index += 1) {
    handleServerEvent('post:new', { postId: `post-${index}` });
    await jest.advanceTimersByTimeAsync(town.min / 10);
  }
  await jest.advanceTimersByTimeAsync(2 * town.max);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a detail refetches only for its own record', async () => {
  const changed = observeQuery(['posts', 'detail', 'post-1']);
  const unchanged = observeQuery(['posts', 'detail', 'post-2']);

  handleServerEvent('post:changed', { postId: 'post-1' });
  await jest.advanceTimersByTimeAsync(town.max);

  expect(changed.queryFn).toHaveBeenCalledTimes(2);
  expect(unchanged.queryFn).toHaveBeenCalledTimes(1);
});

test.each([
  ['event-1', 2],
  ['event-2', 1],
])('attendance of %s fetches a Home with event-1 %i times', async (eventId, fetchCount) => {
  const { queryFn } = observeQuery(['home', 'summary'], { nextEvent: { id: 'event-1' } });

  handleServerEvent('attendance:changed', { eventId });
  await jest.advanceTimersByTimeAsync(town.max);

  expect(queryFn).toHaveBeenCalledTimes(fetchCount);
});

test('a query with no subscriber is only marked stale', async () => {
  const { queryFn, unsubscribe } = observeQuery(['posts', 'list']);
  unsubscribe();

  handleServerEvent('post:new', { postId: 'post-1' });
  await jest.advanceTimersByTimeAsync(town.max);

  expect(queryFn).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryState(['posts', 'list'])?.isInvalidated).toBe(true);
});

test('changes during a fetch let it finish and add one more', async () => {
  const { queryFn } = observeQuery(['incidents', 'open'], {}, 1000);

  for (let index = 0; index < 10; index += 1) {
    handleServerEvent('incident:changed', { incidentId: `incident-${index}` });
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a query fetched since the change is not fetched again', async () => {
  scheduleRefresh('reconnect');
  const { queryFn } = observeQuery(['posts', 'list']);

  await jest.advanceTimersByTimeAsync(reconnect.max);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a reconnection refetches incidents at once and the rest later', async () => {
  const incidents = observeQuery(['incidents', 'open']);
  const posts = observeQuery(['posts', 'list']);

  scheduleRefresh('reconnect');
  await jest.advanceTimersByTimeAsync(reconnect.min - 1);
  expect(incidents.queryFn).toHaveBeenCalledTimes(2);
  expect(posts.queryFn).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(reconnect.max);
  expect(incidents.queryFn).toHaveBeenCalledTimes(2);
  expect(posts.queryFn).toHaveBeenCalledTimes(2);
});
