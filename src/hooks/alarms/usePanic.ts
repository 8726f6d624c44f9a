import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { reportError } from '@/services/crashReports';
import { showErrorToast } from '@/services/i18n';
import { sendPanic } from '@/services/queue/panicHandler';

export const PANIC_HOLD_MS = 2000;
const HAPTIC_INTERVAL_MS = 250;

export function useQueuedPanic() {
  return useQueueItems('panic')[0];
}

/** Returns a function that queues a panic, or sends it directly if the phone cannot store it. */
export function useRaisePanic(): () => void {
  const queue = useOfflineQueue();
  return () => {
    const clientId = randomUUID();
    const pressedAt = new Date().toISOString();
    queue.enqueueItem('panic', { pressedAt }, clientId).catch((error: unknown) => {
      reportError(error);
      sendPanic(clientId, pressedAt).catch(showErrorToast);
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
