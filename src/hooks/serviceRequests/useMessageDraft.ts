import { useState } from 'react';

import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useServices } from '@/hooks/useServices';
import type { LocalAttachment } from '@/services/attachments';
import { showErrorToast } from '@/services/i18n';

export function useMessageDraft(requestId: string) {
  const queue = useOfflineQueue();
  const { files } = useServices();
  const [text, setText] = useState('');
  const [attachments, setAttachments] = useState<LocalAttachment[]>([]);
  const [isEnqueuing, setIsEnqueuing] = useState(false);

  async function retainAttachment(attachment: LocalAttachment): Promise<LocalAttachment> {
    return { ...(await files.retainFile(attachment)), id: attachment.id };
  }

  /** Clears the draft at once, so typing can continue, and restores it if it cannot be stored. */
  async function enqueueDraft(): Promise<void> {
    setText('');
    setAttachments([]);
    setIsEnqueuing(true);
    try {
      await queue.enqueueItem('message', {
        requestId,
        text: text.trim(),
        attachments: await Promise.all(attachments.map(retainAttachment)),
      });
    } catch (error) {
      setText((newText) => text + newText);
      setAttachments(attachments);
      showErrorToast(error);
    }
    setIsEnqueuing(false);
  }

  return {
    text,
    setText,
    attachments,
    setAttachments,
    hasContent: !!text.trim() || attachments.length > 0,
    isEnqueuing,
    enqueueDraft,
  };
}
