import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { OfflineQueue } from '@/services/queue/OfflineQueue';
import type { QueueItem, QueueKind } from '@/services/queue/types';

import { useSessionManager, useUser } from './useSession';

export function useOfflineQueue(): OfflineQueue {
  const { queue } = useSessionManager();
  if (!queue) {
    throw new Error('useOfflineQueue was called before sign-in');
  }
  return queue;
}

/** Returns the membership's unsent and refused items of `kind`, oldest first. */
export function useQueueItems<Kind extends QueueKind>(kind: Kind): QueueItem<Kind>[] {
  const items = useStore(useOfflineQueue().store, (state) => state.items);
  const membershipId = useUser().id;
  return useMemo(
    () =>
      items.filter(
        (item): item is QueueItem<Kind> => item.kind === kind && item.membershipId === membershipId,
      ),
    [items, kind, membershipId],
  );
}
