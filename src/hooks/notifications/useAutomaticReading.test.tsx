import { act } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';

import { cancelEvent } from '@/http/generated/api';
import { getSocket } from '@/testing/fakeSocket';
import { listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { useAutomaticReading } from './useAutomaticReading';

const EVENT_ID = '0b8f6a52-5d0e-4c5e-9f55-1f2a3b4c5d6e';
const EVENT_PATH = `/events/${EVENT_ID}`;

let unreadPaths: string[];

function Watcher() {
  useAutomaticReading();
  return null;
}

async function openPath(path: string) {
  await act(async () => router.push(path as Href));
  await advanceTime(100);
}

function listReadPaths() {
  return listCalls('POST /notifications/read-path').map(({ body }) => body.path);
}

beforeEach(async () => {
  unreadPaths = [EVENT_PATH, '/bookings?section=past'];
  mockApi({
    'GET /notifications/unread-paths': () => ({ paths: unreadPaths }),
    'POST /notifications/read-path': ({ body }) => {
      unreadPaths = unreadPaths.filter((path) => path !== body.path);
      return null;
    },
  });
  await renderScreen(Watcher);
  await advanceTime(2000);
});

test.each([EVENT_PATH, '/bookings?section=past'])(
  'opening %s reads its notifications',
  async (path) => {
    await openPath(path);

    expect(listReadPaths()).toEqual([path]);
  },
);

test.each(['/events', '/bookings?section=upcoming'])('opening %s sends nothing', async (path) => {
  await openPath(path);

  expect(listReadPaths()).toEqual([]);
});

test('a notification about the open screen is read when it arrives', async () => {
  await openPath('/bills');

  unreadPaths = ['/bills'];
  getSocket().receiveEvent('notification:new');
  await advanceTime(5000);
  await advanceTime(100);

  expect(listReadPaths()).toEqual(['/bills']);
});

test('changing a record from another screen reads its notifications', async () => {
  mockApi({ [`POST ${EVENT_PATH}/cancel` as string]: {} });

  await act(() => cancelEvent(EVENT_ID));
  await advanceTime(100);

  expect(listReadPaths()).toEqual([EVENT_PATH]);
});

test('a screen opened offline is read once the connection returns', async () => {
  await setOffline(true);
  await openPath(EVENT_PATH);

  await setOffline(false);
  await advanceTime(100);

  expect(listReadPaths()).toEqual([EVENT_PATH]);
});
