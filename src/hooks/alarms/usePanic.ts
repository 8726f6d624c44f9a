import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { useSessionManager } from '@/hooks/useSession';
import { isTemporaryError } from '@/http/errors';
import { reportError } from '@/services/crashReports';
import { i18n, showErrorToast } from '@/services/i18n';
import { sendPanic } from '@/services/queue/panicHandler';
import { showToast } from '@/stores/useToastStore';

export const PANIC_HOLD_MS = 2000;
const HAPTIC_INTERVAL_MS = 250;
const RETRY_INTERVAL_MS = 3000;

export function useQueuedPanic() {
  return useQueueItems('panic')[0];
}

/** Retries from memory after a temporary error, showing each failure, while `isSignedIn` holds. */
function sendUnstoredPanic(clientId: string, pressedAt: string, isSignedIn: () => boolean): void {
  sendPanic(clientId, pressedAt).catch((error: unknown) => {
    showErrorToast(error);
    if (isTemporaryError(error)) {
      setTimeout(() => {
        if (isSignedIn()) {
          sendUnstoredPanic(clientId, pressedAt, isSignedIn);
        }
      }, RETRY_INTERVAL_MS);
    }
  });
}

/** Returns a function that queues a panic, or sends it directly if the phone cannot store it. */
export function useRaisePanic(): () => void {
  const queue = useOfflineQueue();
  const sessionManager = useSessionManager();
  return () => {
    const clientId = randomUUID();
    const pressedAt = new Date().toISOString();
    // The progress card appears only after the write, and may be scrolled out of view.
    showToast(i18n.t('alarms.panic.sending'), 'info');
    queue.enqueueItem('panic', { pressedAt }, clientId).catch((error: unknown) => {
      reportError(error);
      sendUnstoredPanic(clientId, pressedAt, () => sessionManager.queue === queue);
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
