import { useState } from 'react';

import { useAttachmentPicker } from '@/hooks/files/useAttachmentPicker';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useServices } from '@/hooks/useServices';
import { createMessageBodyFileIdsMax } from '@/http/generated/validation';
import type { LocalAttachment } from '@/services/attachments';
import { showErrorToast } from '@/services/i18n';
import type { QueuePayloads } from '@/services/queue/types';

type MessageOptions = Partial<Pick<QueuePayloads['message'], 'text' | 'isInternal' | 'status'>>;

export type MessageDraft = ReturnType<typeof useMessageDraft>;

export function useMessageDraft(requestId: string) {
  const queue = useOfflineQueue();
  const { files } = useServices();
  const [text, setText] = useState('');
  const [attachments, setAttachments] = useState<LocalAttachment[]>([]);
  const [isEnqueuing, setIsEnqueuing] = useState(false);
  const openPicker = useAttachmentPicker({
    allowsPdf: true,
    remainingCount: createMessageBodyFileIdsMax - attachments.length,
    onPick: (newAttachments) => setAttachments([...attachments, ...newAttachments]),
  });

  async function retainAttachment(attachment: LocalAttachment): Promise<LocalAttachment> {
    return { ...(await files.retainFile(attachment)), id: attachment.id };
  }

  /** Clears the draft at once, so typing can continue. Restores it and returns false on failure. */
  async function enqueueDraft(options: MessageOptions): Promise<boolean> {
    setText('');
    setAttachments([]);
    setIsEnqueuing(true);
    try {
      await queue.enqueueItem('message', {
        requestId,
        text: text.trim(),
        attachments: await Promise.all(attachments.map(retainAttachment)),
        ...options,
      });
      return true;
    } catch (error) {
      setText((newText) => text + newText);
      setAttachments(attachments);
      showErrorToast(error);
      return false;
    } finally {
      setIsEnqueuing(false);
    }
  }

  return {
    text,
    setText,
    attachments,
    setAttachments,
    openPicker,
    hasContent: !!text.trim() || attachments.length > 0,
    isEnqueuing,
    enqueueDraft,
  };
}
