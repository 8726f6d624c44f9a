import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// A `Date` header has whole seconds and takes time to arrive, so it is no more exact than this.
const PRECISION_MS = 5000;

/** How far the server's clock is ahead of the phone's. It outlives restarts and sign-outs. */
export const useServerClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'serverClock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Updates the offset from the `Date` header of a response that took `elapsedMs`. */
export function recordServerTime(dateHeader: unknown, elapsedMs: number): void {
  const offsetMs = Date.parse(String(dateHeader)) - Date.now();
  const hasChanged = Math.abs(offsetMs - useServerClockStore.getState().offsetMs) > PRECISION_MS;
  if (hasChanged && Math.abs(elapsedMs) < PRECISION_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** Returns the server's current time in milliseconds, by the last known offset. */
export function getServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
