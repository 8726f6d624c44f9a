import type { DeviceControlService } from '../types';
import type { OfflineQueue } from './OfflineQueue';

/**
 * Keeps the screen on while a panic waits in `queue`, because a locked phone stops the retries.
 * Returns a function that stops watching.
 */
export function keepAwakeWhilePanicIsQueued(
  queue: OfflineQueue,
  deviceControl: DeviceControlService,
): () => void {
  let releaseWakeLock: (() => void) | undefined;

  function updateWakeLock(): void {
    const { items } = queue.store.getState();
    if (items.some((item) => item.kind === 'panic' && item.failureMessage === null)) {
      releaseWakeLock ??= deviceControl.keepScreenAwake();
    } else {
      releaseWakeLock?.();
      releaseWakeLock = undefined;
    }
  }

  updateWakeLock();
  const unsubscribe = queue.store.subscribe(updateWakeLock);
  return () => {
    unsubscribe();
    releaseWakeLock?.();
  };
}
