import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { reportError } from '../crashReports';
import { i18n } from '../i18n';
import { callPhone } from '../phone';
import type { BackgroundService, CallNotification } from '../types';

const TASK_NAME = 'flush-queue';
// The shortest interval that Android's WorkManager accepts. iOS chooses its own.
const TASK_INTERVAL_MINUTES = 15;
// Also the id of the notification's category and of its Android channel.
const NOTIFICATION_ID = 'unsent_panic';
const CALL_ACTION_ID = 'call';
// Android treats the app as foregrounded for 700 ms more, and would hide the notification.
const NOTIFICATION_DELAY_SECONDS = 2;

async function showNotification(notification: CallNotification): Promise<void> {
  const { title, body, callLabel, phone } = notification;
  // No sound and no vibration: whoever pressed Panic may be hiding.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(NOTIFICATION_ID, {
      name: i18n.t('alarms.unsent.channel'),
      importance: Notifications.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: false,
    });
  }
  await Notifications.setNotificationCategoryAsync(NOTIFICATION_ID, [
    { identifier: CALL_ACTION_ID, buttonTitle: callLabel, options: { opensAppToForeground: true } },
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title,
      body,
      data: { phone },
      sound: false,
      categoryIdentifier: NOTIFICATION_ID,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: NOTIFICATION_DELAY_SECONDS,
      channelId: NOTIFICATION_ID,
    },
  });
}

async function removeNotification(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}

function handleResponse(response: Notifications.NotificationResponse | null): void {
  if (response?.actionIdentifier === CALL_ACTION_ID) {
    Notifications.clearLastNotificationResponse();
    callPhone(String(response.notification.request.content.data?.phone));
  }
}

async function updateTaskRegistration(isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
  } else {
    await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  }
}

export function createBackgroundService(): BackgroundService {
  // Each update takes several native calls, and a removal must not overtake the previous update.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): void {
    lastUpdate = lastUpdate.then(update).catch(reportError);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(handleResponse);

  return {
    defineTask: (runTask) =>
      TaskManager.defineTask(TASK_NAME, async () => {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      }),
    setTaskEnabled: (isEnabled) => enqueueUpdate(() => updateTaskRegistration(isEnabled)),
    setCallNotification: (notification) =>
      enqueueUpdate(() => (notification ? showNotification(notification) : removeNotification())),
  };
}
