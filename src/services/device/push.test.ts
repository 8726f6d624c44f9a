import * as Notifications from 'expo-notifications';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Android 13 reports this both before the first prompt and after the first refusal.
const NOT_GRANTED = { granted: false, canAskAgain: true };

function mockPermission(permission: object): void {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(permission);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission(NOT_GRANTED);
});

test('repeated registrations show one permission prompt', async () => {
  const push = createPushService();

  await Promise.all([push.register(), push.register()]);
  await push.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a refusal gives no token', async () => {
  expect(await createPushService().register()).toBeNull();
});

test('allowing notifications in Settings after a refusal gives the token', async () => {
  const push = createPushService();
  await push.register();

  mockPermission({ granted: true });

  expect(await push.register()).toBe('device-token');
});

test.each([
  ['device-token', 0],
  ['rotated-token', 1],
])('a token event with %s reports %i changes', async (data, expectedCount) => {
  mockPermission({ granted: true });
  const push = createPushService();
  const handler = jest.fn();
  push.onTokenChange(handler);
  await push.register();

  (Notifications.addPushTokenListener as jest.Mock).mock.calls[0][0]({ data });

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

test('the tap that launched the app is reported and cleared', () => {
  const data = { notificationId: 'n1', userId: 'owner', path: '/bills' };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { request: { content: { title: 'New bills', data } } },
  });
  const handler = jest.fn();

  createPushService().onReceive(handler);

  expect(handler).toHaveBeenCalledWith({ ...data, title: 'New bills', isTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
