import { useServerClockStore } from '@/stores/useServerClockStore';

import { useNow } from './useNow';

/** Like `useNow`, but by the server's clock, for a rule that the server also applies. */
export function useServerNow(intervalMs?: number): number {
  return useNow(intervalMs) + useServerClockStore((state) => state.offsetMs);
}
