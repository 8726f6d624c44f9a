import { ScrollView } from 'react-native';

import { AttachmentTile } from '@/components/files/AttachmentTile';
import type { MessageDraft } from '@/hooks/serviceRequests/useMessageDraft';

export function DraftAttachments({ draft }: { draft: MessageDraft }) {
  const { attachments, setAttachments } = draft;
  if (attachments.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2"
    >
      {attachments.map((attachment) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          onRemove={() => setAttachments(attachments.filter((other) => other !== attachment))}
        />
      ))}
    </ScrollView>
  );
}
