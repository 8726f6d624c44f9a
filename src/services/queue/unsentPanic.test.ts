import { AppState, type AppStateStatus } from 'react-native';

import { queryClient } from '@/http/queryClient';
import { createFakeServices } from '@/testing/fakeServices';
import { listCalls, mockApi, NETWORK_FAILURE } from '@/testing/mockApi';
import { createIncident } from '@/testing/securityEvents';
import { launchApp } from '@/testing/session';

import { SessionManager } from '../SessionManager';

const PANIC = { pressedAt: '2027-05-10T09:00:00Z' };
const FALSE_ALARM_ROUTE = 'POST /security/events/incident-1/false-alarm';

function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));
}

async function queuePanicOffline() {
  jest.mocked(AppState.addEventListener).mockClear();
  setAppState('active');
  const services = createFakeServices();
  const manager = await launchApp(services, 'owner');
  const { queue } = manager;
  if (!queue) {
    throw new Error('launchApp started no queue');
  }
  mockApi({ 'POST /security/panic': NETWORK_FAILURE });
  await queue.enqueueItem('panic', PANIC, 'press-1');
  await queue.flushQueue();
  const markFalseAlarm = async () => {
    await queue.enqueueItem('falseAlarm', { panicClientId: 'press-1', panic: PANIC });
    await queue.flushQueue();
  };
  return { services, manager, queue, markFalseAlarm };
}

function restoreNetwork() {
  mockApi({ 'POST /security/panic': createIncident(), [FALSE_ALARM_ROUTE]: createIncident() });
}

test('leaving the app shows a notification that calls the guard desk', async () => {
  const { services } = await queuePanicOffline();
  queryClient.setQueryData(['town'], { guardPhone: '+380440000001' });

  setAppState('background');

  expect(services.background.setCallNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Your panic alert is not sent', phone: '+380440000001' }),
  );
});

test('the background task sends the panic and removes the notification', async () => {
  const { services } = await queuePanicOffline();
  setAppState('background');
  restoreNetwork();

  await SessionManager.flushQueueInBackground(services);

  expect(services.background.setCallNotification).toHaveBeenLastCalledWith(null);
});

test('the background task sends the panic after the app was closed', async () => {
  const { services, manager } = await queuePanicOffline();
  manager.stopSession();
  restoreNetwork();

  await SessionManager.flushQueueInBackground(services);

  expect(services.background.setTaskEnabled.mock.calls.slice(-2)).toEqual([[true], [false]]);
});

test('a panic marked false shows no notification', async () => {
  const { services, markFalseAlarm } = await queuePanicOffline();
  await markFalseAlarm();

  setAppState('background');

  expect(services.background.setCallNotification.mock.calls).toEqual([[null]]);
});

test('a panic marked false is sent and then flagged', async () => {
  const { queue, markFalseAlarm } = await queuePanicOffline();
  await markFalseAlarm();
  restoreNetwork();

  await queue.flushQueue();

  expect(listCalls(FALSE_ALARM_ROUTE)).toHaveLength(1);
});

test('a new press withdraws the unsent false alarm', async () => {
  const { queue, markFalseAlarm } = await queuePanicOffline();
  await markFalseAlarm();

  await queue.enqueueItem('panic', PANIC, 'press-2');

  expect(queue.store.getState().items.map((item) => item.kind)).toEqual(['panic', 'panic']);
});

test('a panic row as version 0.2.0 stored it is sent', async () => {
  const services = createFakeServices();
  (await launchApp(services, 'owner')).stopSession();
  const database = await services.openDatabase();
  await database.runAsync(
    `INSERT INTO queue_items (user_id, client_id, kind, channel, payload, created_at)
     VALUES ('owner', 'old-press', 'panic', 'panic', ?, ?)`,
    [JSON.stringify(PANIC), PANIC.pressedAt],
  );
  restoreNetwork();

  await SessionManager.flushQueueInBackground(services);

  expect(listCalls('POST /security/panic')[0]?.body).toEqual({ clientId: 'old-press', ...PANIC });
});
