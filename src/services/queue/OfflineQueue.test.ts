import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { type ApiCall, createErrorReply, listCalls, mockApi } from '@/testing/mockApi';
import { registerCleanup } from '@/testing/resetApp';
import { createVersion1Database } from '@/testing/version1Database';

import { migrateDatabase } from '../database';
import { OfflineQueue } from './OfflineQueue';

const MESSAGES = 'POST /requests/r1/messages';

async function openQueue(services = createFakeServices()) {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  const queue = new OfflineQueue(services, database, 'owner');
  registerCleanup(() => queue.stopSending());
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
  'an item that gets status %i is retried with the same client id',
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

async function openVersion1Queue(kind: string, channel: string, payloadJson: string) {
  const services = createFakeServices();
  const payload = JSON.parse(payloadJson);
  await createVersion1Database(services, { userId: 'owner', kind, channel, payload });
  return openQueue(services);
}

test('a message stored by version 1 is sent with its photo after an update', async () => {
  mockApi({ 'POST /files': { id: 'f1' }, [MESSAGES]: {} });
  const queue = await openVersion1Queue(
    'message',
    'request:r1',
    `{"requestId":"r1","text":"Hello","attachments":[
      {"id":"a1","uri":"file:///queue/a1","name":"photo.jpg","mime":"image/jpeg","size":1000}]}`,
  );

  await queue.flushQueue();

  expect(listCalls(MESSAGES)[0]?.body).toEqual({ clientId: 'c1', text: 'Hello', fileIds: ['f1'] });
});

test('a panic stored by version 1 is sent after an update', async () => {
  mockApi({ 'POST /security/panic': {} });
  const queue = await openVersion1Queue('panic', 'panic', '{"pressedAt":"2027-01-10T09:00:00Z"}');

  await queue.flushQueue();

  expect(listCalls('POST /security/panic')[0]?.body).toEqual({
    clientId: 'c1',
    pressedAt: '2027-01-10T09:00:00Z',
  });
});

test('a pass entry stored by version 1 is sent after an update', async () => {
  mockApi({ 'POST /passes/p1/entries': {} });
  const queue = await openVersion1Queue(
    'passEntry',
    'gate',
    `{"passId":"p1","enteredAt":"2027-01-10T09:00:00Z","guestName":"Olha","houseNumber":"12",
      "plate":null}`,
  );

  await queue.flushQueue();

  expect(listCalls('POST /passes/p1/entries')[0]?.body).toEqual({
    clientId: 'c1',
    enteredAt: '2027-01-10T09:00:00Z',
    guardId: 'owner',
    isOffline: true,
  });
});
