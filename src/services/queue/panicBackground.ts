import { AppState } from 'react-native';

import type { TownResponse } from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { isSelectedMembership } from '@/stores/useSessionStore';

import { i18n } from '../i18n';
import { EMERGENCY_PHONE } from '../phone';
import type { BackgroundService, CallNotification } from '../types';
import type { OfflineQueue } from './OfflineQueue';
import { findUnsentPanic } from './unsentPanic';

/** The cached town is the selected membership's, so a panic of another one offers 112. */
function buildNotification(queue: OfflineQueue): CallNotification {
  const panic = findUnsentPanic(queue.store.getState().items);
  const town = queryClient.getQueryData<TownResponse>(['town']);
  const guardPhone =
    panic && isSelectedMembership(panic.item.membershipId) ? town?.guardPhone : null;
  return {
    title: i18n.t('alarms.unsent.title'),
    body: i18n.t('alarms.unsent.message'),
    callLabel: i18n.t(guardPhone ? 'alarms.unsent.callGuardDesk' : 'alarms.call.emergency'),
    phone: guardPhone ?? EMERGENCY_PHONE,
  };
}

/** Returns a function that calls `apply` with its first value and with each changed one. */
function createChangeListener(apply: (value: boolean) => void): (value: boolean) => void {
  let currentValue: boolean | undefined;
  return (value) => {
    if (value !== currentValue) {
      currentValue = value;
      apply(value);
    }
  };
}

/**
 * While a panic waits in `queue`, keeps the background task registered, and shows a notification
 * if the user leaves the app. Returns a function that stops watching and leaves both as they are.
 */
export function watchUnsentPanic(queue: OfflineQueue, background: BackgroundService): () => void {
  const setTaskEnabled = createChangeListener((isEnabled) => background.setTaskEnabled(isEnabled));
  const setNotificationShown = createChangeListener((isShown) =>
    background.setCallNotification(isShown ? buildNotification(queue) : null),
  );

  function updateBackgroundState(): void {
    const panic = findUnsentPanic(queue.store.getState().items);
    setTaskEnabled(!!panic);
    setNotificationShown(!!panic && !panic.isFalseAlarm && AppState.currentState === 'background');
  }

  updateBackgroundState();
  const unsubscribe = queue.store.subscribe(updateBackgroundState);
  const subscription = AppState.addEventListener('change', updateBackgroundState);
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
