import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServices } from '@/hooks/useServices';
import { listMessages, markRequestRead } from '@/http/generated/api';
import type { MessageResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';
import type { LocalAttachment } from '@/services/attachments';
import { getMessagesQueryKey } from '@/services/queue/messageHandler';
import type { QueueItem } from '@/services/queue/types';
import { joinRoom } from '@/services/socket';
import { useIsOffline } from '@/stores/useConnectionStore';

export type ChatEntry = MessageResponse | QueueItem<'message'>;

/** Newest first. A queued message is omitted once `messages` has its `clientId`. */
function mergeEntries(
  messages: MessageResponse[],
  queuedItems: QueueItem<'message'>[],
): ChatEntry[] {
  const sentClientIds = new Set(messages.map((message) => message.clientId));
  const unsentItems = queuedItems.filter((item) => !sentClientIds.has(item.clientId));
  return [...unsentItems.reverse(), ...messages];
}

/** Calls the API each time `latestMessageId` changes while the chat is visible. */
function useMarkRequestRead(requestId: string, latestMessageId: string | undefined): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const { mutate } = useApiMutation({
    mutationFn: markRequestRead,
    invalidates: ['requests', 'home', 'notifications'],
    isSilent: true,
  });

  useEffect(() => {
    if (latestMessageId && isScreenFocused && isAppActive && !isOffline) {
      mutate(requestId);
    }
  }, [mutate, requestId, latestMessageId, isScreenFocused, isAppActive, isOffline]);
}

/** The live messages of a request, together with those still in the offline queue. */
export function useChat(requestId: string) {
  const query = usePagedQuery({
    queryKey: getMessagesQueryKey(requestId),
    recordId: requestId,
    fetchPage: (page) => listMessages(requestId, page),
    isPersisted: true,
  });
  const queuedItems = useQueueItems('message');
  const entries = useMemo(
    () =>
      mergeEntries(
        query.data ?? [],
        queuedItems.filter((item) => item.payload.requestId === requestId),
      ),
    [query.data, queuedItems, requestId],
  );

  // Messages sent before the room was joined produce no event, so refetch after joining.
  useEffect(
    () => joinRoom(`request:${requestId}`, () => void invalidateResources(['messages'])),
    [requestId],
  );
  useMarkRequestRead(requestId, query.data?.[0]?.id);

  return { query, entries };
}

export function useRefusedMessages(): QueueItem<'message'>[] {
  return useQueueItems('message').filter((item) => item.failureMessage !== null);
}

/** Returns a function that drops one file from a refused message, and sends the rest again. */
export function useRemoveQueuedAttachment() {
  const queue = useOfflineQueue();
  const { files } = useServices();
  return async (item: QueueItem<'message'>, attachment: LocalAttachment): Promise<void> => {
    const attachments = item.payload.attachments.filter(({ id }) => id !== attachment.id);
    await queue.retryItem({ ...item, payload: { ...item.payload, attachments } });
    await files.releaseFile(attachment);
  };
}
