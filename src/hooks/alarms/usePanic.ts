import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { isTemporaryError } from '@/http/errors';
import { reportError } from '@/services/crashReports';
import { i18n, showErrorToast } from '@/services/i18n';
import { sendPanic } from '@/services/queue/panicHandler';
import { findUnsentPanic, type UnsentPanic } from '@/services/queue/unsentPanic';
import { useSessionStore } from '@/stores/useSessionStore';
import { showToast } from '@/stores/useToastStore';

export const PANIC_HOLD_MS = 2000;
const HAPTIC_INTERVAL_MS = 250;
const RETRY_INTERVAL_MS = 3000;

export function useUnsentPanic(): UnsentPanic | undefined {
  return findUnsentPanic([...useQueueItems('panic'), ...useQueueItems('falseAlarm')]);
}

/** Retries from memory after a temporary error, showing each failure, until the user signs out. */
async function sendUnstoredPanic(
  membershipId: string,
  clientId: string,
  pressedAt: string,
): Promise<void> {
  const token = useSessionStore.getState().session?.token;
  do {
    try {
      return await sendPanic(membershipId, clientId, pressedAt);
    } catch (error) {
      showErrorToast(error);
      if (!isTemporaryError(error)) {
        return;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
  } while (useSessionStore.getState().session?.token === token);
}

/** Returns a function that queues a panic, or sends it directly if the phone cannot store it. */
export function useRaisePanic(): () => void {
  const queue = useOfflineQueue();
  const membershipId = useUser().id;
  const { deviceControl } = useServices();
  return () => {
    const clientId = randomUUID();
    const pressedAt = new Date().toISOString();
    // The progress card appears only after the write, and may be scrolled out of view.
    showToast(i18n.t('alarms.panic.sending'), 'info');
    queue.enqueueItem('panic', { pressedAt }, clientId).catch(async (error: unknown) => {
      reportError(error);
      const releaseWakeLock = deviceControl.keepScreenAwake();
      await sendUnstoredPanic(membershipId, clientId, pressedAt);
      releaseWakeLock();
    });
  };
}

/** Calls `onComplete` after PANIC_HOLD_MS. Unlike `onLongPress`, it tolerates finger movement. */
export function usePanicHold(onComplete: () => void) {
  const [isHeld, setIsHeld] = useState(false);
  const completeHold = useEffectEvent(() => {
    setIsHeld(false);
    onComplete();
  });

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const completionTimer = setTimeout(() => completeHold(), PANIC_HOLD_MS);
    const hapticTimer = setInterval(
      () => impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined),
      HAPTIC_INTERVAL_MS,
    );
    return () => {
      clearTimeout(completionTimer);
      clearInterval(hapticTimer);
    };
  }, [isHeld]);

  return { isHeld, startHold: () => setIsHeld(true), endHold: () => setIsHeld(false) };
}
