import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AttachmentTile } from '@/components/files/AttachmentTile';
import { Composer } from '@/components/ui/Composer';
import { IconButton } from '@/components/ui/IconButton';
import { useAttachmentPicker } from '@/hooks/files/useAttachmentPicker';
import { useMessageDraft } from '@/hooks/serviceRequests/useMessageDraft';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { createMessageBodyFileIdsMax, createMessageBodyTextMax } from '@/http/generated/validation';

/** Holds the draft itself, so that typing does not render the message list again. */
export function MessageComposer({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const { text, setText, attachments, setAttachments, hasContent, isEnqueuing, enqueueDraft } =
    useMessageDraft(requestId);
  const openPicker = useAttachmentPicker({
    allowsPdf: true,
    remainingCount: createMessageBodyFileIdsMax - attachments.length,
    onPick: (newAttachments) => setAttachments([...attachments, ...newAttachments]),
  });
  useDiscardConfirmation(hasContent);

  return (
    <>
      {attachments.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          {attachments.map((attachment) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              onRemove={() => setAttachments(attachments.filter((other) => other !== attachment))}
            />
          ))}
        </ScrollView>
      )}
      <Composer
        label={t('serviceRequests.chat.message')}
        text={text}
        onChangeText={setText}
        lengthLimit={createMessageBodyTextMax}
        canSend={hasContent && !isEnqueuing}
        onSend={() => void enqueueDraft()}
        leading={<IconButton icon={Paperclip} label={t('files.attach')} onPress={openPicker} />}
      />
    </>
  );
}
