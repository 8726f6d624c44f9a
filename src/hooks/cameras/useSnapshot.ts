import { useMemo, useState } from 'react';

import { useNow } from '@/hooks/useNow';
import { getApiUrl, getRequestHeaders } from '@/http/client';

// The server caches a snapshot for this long.
const REFRESH_INTERVAL_MS = 10_000;

/** Returns an image source that changes on every refresh, and the outcome of its latest load. */
export function useSnapshot(snapshotUrl: string) {
  const requestedAt = useNow(REFRESH_INTERVAL_MS);
  const [loadedAt, setLoadedAt] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({ uri: getApiUrl(snapshotUrl, { requestedAt }), headers: getRequestHeaders() }),
    [snapshotUrl, requestedAt],
  );

  function handleLoad(): void {
    setLoadedAt(Date.now());
    setHasFailed(false);
  }

  return { source, loadedAt, hasFailed, handleLoad, handleError: () => setHasFailed(true) };
}
