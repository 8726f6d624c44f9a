import { createMessage } from '@/http/generated/api';
import { invalidateResources } from '@/http/queryClient';

import { uploadAttachments } from '../attachments';
import type { QueueHandler } from './types';

export const messageHandler: QueueHandler<'message'> = {
  getChannel: ({ requestId }) => `request:${requestId}`,

  async sendItem({ clientId, payload }, { files }) {
    const fileIds = await uploadAttachments(files, payload.attachments);
    await createMessage(payload.requestId, { clientId, text: payload.text, fileIds });
    await invalidateResources(['messages', 'requests']);
  },

  async releaseItem({ payload }, { files }) {
    await Promise.all(payload.attachments.map((attachment) => files.releaseFile(attachment)));
  },
};
