import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getRefreshDelay } from '@/services/freshness';

import { useRecordScreenQuery } from './useScreenQueryHashes';

// Constant for the phone, because TanStack Query restarts its timer when the interval changes.
const EXPIRY_DELAY_MS = getRefreshDelay('town');
// Applies while the phone's clock is ahead of the server's.
const EXPIRY_RETRY_INTERVAL_MS = 30_000;
// A timer overflows after 24 days.
const MAX_EXPIRY_INTERVAL_MS = 24 * 3_600_000;

/** An instant at which the server's response will change with no event, or undefined for none. */
export type Expiry = string | undefined;

interface ScreenQueryOptions<Response, Data, Key extends QueryKey> extends UseQueryOptions<
  Response,
  Error,
  Data,
  Key
> {
  /** The query is refetched after the earliest of these instants. */
  listExpiries?: (response: Response) => Expiry[];
}

function getExpiryInterval(expiries: Expiry[], checkedAt: number): number | false {
  const instants = expiries.flatMap((expiry) => (expiry ? [Date.parse(expiry)] : []));
  if (instants.length === 0) {
    return false;
  }
  const intervals = instants.map((instant) =>
    instant > checkedAt
      ? Math.max(instant - Date.now(), 0) + EXPIRY_DELAY_MS
      : EXPIRY_RETRY_INTERVAL_MS,
  );
  return Math.min(...intervals, MAX_EXPIRY_INTERVAL_MS);
}

/**
 * A query that refetches only while its screen is focused, and on focus if it became stale.
 * Use `useQuery` itself only for a watcher, which must follow changes on every screen.
 */
export function useScreenQuery<Response, Data = Response, Key extends QueryKey = QueryKey>({
  listExpiries,
  ...options
}: ScreenQueryOptions<Response, Data, Key>): UseQueryResult<Data> {
  useRecordScreenQuery(options.queryKey);
  const isFocused = useIsFocused();
  return useQuery({
    refetchInterval: ({ state: { data, dataUpdatedAt, errorUpdatedAt } }) =>
      getExpiryInterval(
        data === undefined ? [] : (listExpiries?.(data) ?? []),
        Math.max(dataUpdatedAt, errorUpdatedAt),
      ),
    // Without a subscriber, an uncached query would lose its data, and its form the typed values.
    subscribed: isFocused || options.gcTime === 0,
    ...options,
  });
}
