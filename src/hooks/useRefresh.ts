import { useState } from 'react';

import { useIsOffline } from '@/stores/useConnectionStore';

/** Pull-to-refresh props. The spinner shows for the user's pull only, not for background refetches. */
export function useRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();
  return {
    refreshing: isRefreshing && !isOffline,
    onRefresh: () => {
      setIsRefreshing(true);
      void Promise.resolve(refetch?.()).finally(() => setIsRefreshing(false));
    },
  };
}
