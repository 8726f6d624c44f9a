import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { type ApiCall, createErrorReply, listCalls, mockApi } from '@/testing/mockApi';
import { runBeforeNextTest } from '@/testing/resetApp';

import { migrateDatabase } from '../database';
import { OfflineQueue } from './OfflineQueue';

const MESSAGES = 'POST /requests/r1/messages';

async function openQueue(services = createFakeServices()) {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  const queue = new OfflineQueue(services, database, 'owner');
  runBeforeNextTest(() => queue.stopSending());
  await queue.loadItems();
  return queue;
}

function enqueueMessage(queue: OfflineQueue, text: string) {
  return queue.enqueueItem('message', { requestId: 'r1', text, attachments: [] });
}

function waitUntilEmpty(queue: OfflineQueue) {
  return waitFor(() => expect(queue.store.getState().items).toEqual([]));
}

test.each([429, 503])(
  'an item answered with %i is retried with the same client id',
  async (status) => {
    const queue = await openQueue();
    mockApi({
      [MESSAGES]: () =>
        listCalls(MESSAGES).length === 1 ? createErrorReply(status, 'later', 'Later.') : {},
    });

    await enqueueMessage(queue, 'Hello');
    await waitUntilEmpty(queue);

    const [firstCall, secondCall] = listCalls(MESSAGES);
    expect(secondCall?.body).toEqual(firstCall?.body);
  },
);

test('a refused item is kept as failed and does not block the next', async () => {
  const queue = await openQueue();
  mockApi({
    [MESSAGES]: ({ body }: ApiCall) =>
      body.text === 'first' ? createErrorReply(409, 'request_closed', 'Closed.') : {},
  });

  await enqueueMessage(queue, 'first');
  await enqueueMessage(queue, 'second');

  await waitFor(() =>
    expect(queue.store.getState().items).toMatchObject([
      { payload: { text: 'first' }, failureMessage: 'Closed.' },
    ]),
  );
});

test('a panic does not wait for a message that is still sending', async () => {
  const queue = await openQueue();
  mockApi({ [MESSAGES]: () => new Promise(() => undefined), 'POST /security/panic': {} });
  await enqueueMessage(queue, 'slow');

  await queue.enqueueItem('panic', { pressedAt: '2027-05-10T09:00:00Z' });

  await waitFor(() => expect(queue.store.getState().items).toMatchObject([{ kind: 'message' }]));
});

test('an item stored in the first database format is sent after migrating', async () => {
  const services = createFakeServices();
  await (
    await services.openDatabase()
  ).execAsync(`
    CREATE TABLE cached_queries (user_id, query_key, data, updated_at, PRIMARY KEY (user_id, query_key));
    CREATE TABLE queue_items (sequence INTEGER PRIMARY KEY AUTOINCREMENT, user_id, client_id UNIQUE,
      kind, channel, payload, created_at, failure_message);
    INSERT INTO queue_items VALUES (1, 'owner', 'c1', 'message', 'request:r1',
      '{"requestId":"r1","text":"Hello","attachments":[]}', '2027-01-10T09:00:00Z', NULL);
    PRAGMA user_version = 1;`);
  mockApi({ [MESSAGES]: {} });

  await (await openQueue(services)).flushQueue();

  expect(listCalls(MESSAGES)[0]?.body).toEqual({ clientId: 'c1', text: 'Hello', fileIds: [] });
});
