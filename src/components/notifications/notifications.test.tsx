import { act } from '@testing-library/react-native';

import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const TAPPED_PUSH = {
  title: 'New bill',
  notificationId: 'n1',
  userId: 'owner',
  path: '/bills',
  isTapped: true,
};

function PushListener() {
  usePushRegistration();
  usePushMessages();
  return null;
}

async function tapPush(message: object) {
  const { services, getPathname } = await renderScreen(PushListener);
  await act(async () => services.push.onReceive.mock.calls[0][0](message));
  return getPathname();
}

test('an inbox row opens its record and marks it read', async () => {
  const notification = {
    id: 'n1',
    category: 'bills' as const,
    title: 'New bill',
    body: 'Water',
    path: '/bills',
    isRead: false,
    createdAt: '2027-05-10T07:00:00Z',
  };
  mockApi({ 'GET /notifications': createPage([notification]) });
  const { getPathname } = await renderScreen(InboxScreen);

  await pressButton(/New bill/);

  expect(getPathname()).toBe('/bills');
  expect(listCalls('POST /notifications/n1/read')).toHaveLength(1);
});

test('switching a category off sends only that category', async () => {
  mockApi({ 'GET /me/notification-settings': { mutedCategories: ['news'] } });
  await renderScreen(NotificationSettingsScreen);

  await pressButton('Polls');

  expect(listCalls('PATCH /me/notification-settings')[0]?.body).toEqual({ mute: ['polls'] });
});

test('the device token is registered with its platform', async () => {
  await renderScreen(PushListener);

  expect(listCalls('PATCH /me')[0]?.body).toEqual({ pushToken: 'push-token', pushPlatform: 'ios' });
});

test('a tapped push opens its record', async () => {
  expect(await tapPush(TAPPED_PUSH)).toBe('/bills');
});

test("another user's push opens nothing", async () => {
  expect(await tapPush({ ...TAPPED_PUSH, userId: 'neighbour' })).toBe('/screen');
});
