import type { UseQueryResult } from '@tanstack/react-query';

import { useNow } from '@/hooks/useNow';
import { useIsOffline } from '@/stores/useConnectionStore';

const POLL_INTERVAL_MS = 10_000;
const MAX_LIVE_AGE_MS = 25_000;
const AGE_CHECK_INTERVAL_MS = 2000;

/** The options of a query that useFreshness evaluates. It is polled in case a socket event is lost. */
export const POLLING_OPTIONS = { refetchInterval: POLL_INTERVAL_MS, staleTime: 0 };

/** Only data with the freshness `live` may be displayed as current. */
export type Freshness = 'live' | 'checking' | 'outdated';

export function useFreshness(query: UseQueryResult): Freshness {
  const isOffline = useIsOffline();
  const ageMs = useNow(AGE_CHECK_INTERVAL_MS) - query.dataUpdatedAt;
  if (isOffline || query.isError || query.errorUpdatedAt > query.dataUpdatedAt) {
    return 'outdated';
  }
  return query.isFetchedAfterMount && ageMs < MAX_LIVE_AGE_MS ? 'live' : 'checking';
}
