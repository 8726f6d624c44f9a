import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AttachmentTile } from '@/components/files/AttachmentTile';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Composer } from '@/components/ui/fields/Composer';
import { Notice } from '@/components/ui/states/Notice';
import { useAttachmentPicker } from '@/hooks/files/useAttachmentPicker';
import { useMessageDraft } from '@/hooks/serviceRequests/useMessageDraft';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { createMessageBodyFileIdsMax, createMessageBodyTextMax } from '@/http/generated/validation';

import { ClosedRequestFooter } from './ClosedRequestFooter';

interface MessageComposerProps {
  requestId: string;
  /** Disables sending. An unsent draft stays visible, so that it can be copied. */
  isClosed: boolean;
}

/** Holds the draft itself, so that typing does not render the message list again. */
export function MessageComposer({ requestId, isClosed }: MessageComposerProps) {
  const { t } = useTranslation();
  const { text, setText, attachments, setAttachments, hasContent, isEnqueuing, enqueueDraft } =
    useMessageDraft(requestId);
  const openPicker = useAttachmentPicker({
    allowsPdf: true,
    remainingCount: createMessageBodyFileIdsMax - attachments.length,
    onPick: (newAttachments) => setAttachments([...attachments, ...newAttachments]),
  });
  useDiscardConfirmation(hasContent);

  if (isClosed && !hasContent) {
    return <ClosedRequestFooter />;
  }
  return (
    <>
      {isClosed && <Notice icon={Lock} message={t('serviceRequests.chat.closed')} />}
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
        canSend={hasContent && !isEnqueuing && !isClosed}
        onSend={() => void enqueueDraft()}
        leading={<IconButton icon={Paperclip} label={t('files.attach')} onPress={openPicker} />}
      />
    </>
  );
}
