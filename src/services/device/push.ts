import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isOwnMembership } from '@/stores/useSessionStore';

import { i18n } from '../i18n';
import type { PushMessage, PushService } from '../types';

const TOKEN_TIMEOUT_MS = 20_000;

function parseMessage(notification: Notifications.Notification, isTapped: boolean): PushMessage {
  const { title, data } = notification.request.content;
  return {
    title: title ?? '',
    notificationId: String(data?.notificationId),
    userId: String(data?.userId),
    path: String(data?.path),
    isTapped,
  };
}

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isShown = isOwnMembership(parseMessage(notification, false).userId);
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

/** The channel ids match those that the server sends. */
async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('common.channels.default'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('alarms', {
    name: i18n.t('common.channels.alarms'),
    importance: Notifications.AndroidImportance.MAX,
    sound: 'siren.wav',
    vibrationPattern: [0, 600, 400, 600, 400, 600],
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  await Notifications.setNotificationChannelAsync('visitors', {
    name: i18n.t('notifications.channels.visitors'),
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  });
  await Notifications.setNotificationChannelAsync('silent', {
    name: i18n.t('notifications.channels.silent'),
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
    enableVibrate: false,
  });
}

function requestPermission(): Promise<unknown> {
  const allowCriticalAlerts = Constants.expoConfig?.extra?.hasCriticalAlerts === true;
  return Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowBadge: true, allowSound: true, allowCriticalAlerts },
  });
}

/** iOS neither gives a token nor fails while it cannot reach APNs. */
function fetchDeviceToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const error = new Error(`No device push token after ${TOKEN_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), TOKEN_TIMEOUT_MS);
    void Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(String(data)), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function isPermissionGranted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export function createPushService(): PushService {
  // One prompt a launch: Android queues a second request and shows it right after a refusal.
  let permissionPrompt: Promise<unknown> | undefined;
  let knownToken: string | null = null;

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',

    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await createAndroidChannels();
      }
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        permissionPrompt ??= requestPermission();
        await permissionPrompt;
      }
      knownToken = (await isPermissionGranted()) ? await fetchDeviceToken() : null;
      return knownToken;
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    async isPermissionRefused() {
      return !(await isPermissionGranted());
    },

    onTokenChange(handler) {
      // The event also follows each `getDevicePushTokenAsync`, so only a different token counts.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        const hasChanged = knownToken !== null && knownToken !== data;
        knownToken = String(data);
        if (hasChanged) {
          handler();
        }
      });
      return () => subscription.remove();
    },

    onReceive(handler) {
      function handleTap(response: Notifications.NotificationResponse | null): void {
        if (response) {
          Notifications.clearLastNotificationResponse();
          handler(parseMessage(response.notification, true));
        }
      }
      handleTap(Notifications.getLastNotificationResponse());
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleTap),
        Notifications.addNotificationReceivedListener((notification) =>
          handler(parseMessage(notification, false)),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
