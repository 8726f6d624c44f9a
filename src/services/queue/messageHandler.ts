import type { InfiniteData } from '@tanstack/react-query';

import { getMembershipOptions } from '@/http/client';
import { createMessage } from '@/http/generated/api';
import type { MessageResponse } from '@/http/generated/api.schemas';
import { invalidateResources, type Page, queryClient } from '@/http/queryClient';

import { uploadAttachments } from '../attachments';
import type { QueueHandler } from './types';

export function getMessagesQueryKey(requestId: string) {
  return ['messages', 'list', requestId] as const;
}

/** Keeps `message` on screen after it leaves the queue, even if the next refetch fails. */
function addMessageToCache(message: MessageResponse): void {
  queryClient.setQueryData<InfiniteData<Page<MessageResponse>>>(
    getMessagesQueryKey(message.requestId),
    (data) => {
      if (!data || data.pages.some((page) => page.items.some(({ id }) => id === message.id))) {
        return data;
      }
      const pages = data.pages.map((page, index) =>
        index === 0 ? { ...page, items: [message, ...page.items] } : page,
      );
      return { ...data, pages };
    },
  );
}

export const messageHandler: QueueHandler<'message'> = {
  getChannel: ({ requestId }) => `request:${requestId}`,

  async sendItem({ clientId, membershipId, payload }, { files }) {
    const { requestId, attachments, ...fields } = payload;
    const options = getMembershipOptions(membershipId);
    const fileIds = await uploadAttachments(files, attachments, clientId, options);
    addMessageToCache(await createMessage(requestId, { ...fields, clientId, fileIds }, options));
    void invalidateResources(['messages', 'requests', 'home']);
  },

  async releaseItem({ payload }, { files }) {
    await Promise.all(payload.attachments.map((attachment) => files.releaseFile(attachment)));
  },
};
