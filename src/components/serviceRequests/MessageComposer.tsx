import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { Composer } from '@/components/ui/fields/Composer';
import { Notice } from '@/components/ui/states/Notice';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';
import { useMessageDraft } from '@/hooks/serviceRequests/useMessageDraft';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';
import { createMessageBodyTextMax } from '@/http/generated/validation';
import { requestChoice } from '@/stores/useDialogStore';
import { mergeClasses } from '@/utils/classNames';

import { ClosedRequestFooter } from './ClosedRequestFooter';
import { DraftAttachments } from './DraftAttachments';
import { IconLabel } from './IconLabel';

const MODES = ['reply', 'note'] as const;

/**
 * Holds the draft itself, so that typing does not render the message list again. If the request
 * closes, an unsent draft stays visible, so that it can be copied.
 */
export function MessageComposer({ request }: { request: RequestDetailResponse }) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const draft = useMessageDraft(request.id);
  // Only the user changes it, so that a refetch never turns a typed note into a reply.
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    isStaff && !request.hasRecipients ? 'note' : 'reply',
  );
  const isInternal = mode === 'note';
  const isClosed = request.status === 'closed';
  useDiscardConfirmation(draft.hasContent);

  async function sendDraft(): Promise<void> {
    if (isStaff || request.status !== 'resolved') {
      await draft.enqueueDraft({ isInternal });
      return;
    }
    const isReopening = await requestChoice(t('serviceRequests.reopening.title'), [
      { label: t('serviceRequests.reopening.reopen'), icon: RotateCcw, value: true },
      { label: t('serviceRequests.reopening.send'), icon: MessageSquare, value: false },
    ]);
    if (isReopening !== undefined) {
      await draft.enqueueDraft({ status: isReopening ? 'in_progress' : undefined });
    }
  }

  if (isClosed && !draft.hasContent) {
    return <ClosedRequestFooter />;
  }
  return (
    <>
      {isClosed && <Notice icon={Lock} message={t('serviceRequests.chat.closed')} />}
      {isStaff && (
        <SegmentedControl
          value={mode}
          onChange={setMode}
          options={MODES.map((value) => ({
            value,
            label: t(`serviceRequests.chat.modes.${value}`),
          }))}
        />
      )}
      <View className={mergeClasses('gap-2', isInternal && 'rounded-2xl bg-warning-tint p-2')}>
        {isInternal && (
          <View className="px-1.5">
            <IconLabel icon={EyeOff} color="warning" label={t('serviceRequests.chat.noteHint')} />
          </View>
        )}
        <DraftAttachments draft={draft} />
        <Composer
          label={t(
            isInternal ? 'serviceRequests.chat.notePlaceholder' : 'serviceRequests.chat.message',
          )}
          text={draft.text}
          onChangeText={draft.setText}
          lengthLimit={createMessageBodyTextMax}
          canSend={draft.hasContent && !draft.isEnqueuing && !isClosed}
          onSend={() => void sendDraft()}
          leading={
            <IconButton icon={Paperclip} label={t('files.attach')} onPress={draft.openPicker} />
          }
        />
      </View>
    </>
  );
}
