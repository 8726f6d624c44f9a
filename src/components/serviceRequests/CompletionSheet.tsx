import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Field } from '@/components/ui/fields/Field';
import { Input } from '@/components/ui/fields/Input';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Notice } from '@/components/ui/states/Notice';
import { useMessageDraft } from '@/hooks/serviceRequests/useMessageDraft';
import { confirmDiscard } from '@/hooks/useDiscardConfirmation';
import type { RequestResponse } from '@/http/generated/api.schemas';
import { createMessageBodyTextMax } from '@/http/generated/validation';

import { DraftAttachments } from './DraftAttachments';

interface CompletionSheetProps {
  request: RequestResponse;
  onClose: () => void;
}

/** Resolves the request with a last message. It goes through the queue, so it works offline. */
export function CompletionSheet({ request, onClose }: CompletionSheetProps) {
  const { t } = useTranslation();
  const draft = useMessageDraft(request.id);
  const label = t('serviceRequests.completion.note');
  const defaultText = t('serviceRequests.completion.defaultNote');

  async function completeRequest(): Promise<void> {
    if (await draft.enqueueDraft({ status: 'resolved', text: draft.text.trim() || defaultText })) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('serviceRequests.actions.complete')}
      onClose={() => (draft.hasContent ? confirmDiscard(onClose) : onClose())}
    >
      {request.linkedCount > 0 && (
        <Notice icon={Link} tone="info" message={t('serviceRequests.completion.linked')} />
      )}
      <Field label={label} hint={t('serviceRequests.completion.noteHint')}>
        <Input
          multiline
          aria-label={label}
          placeholder={defaultText}
          maxLength={createMessageBodyTextMax}
          value={draft.text}
          onChangeText={draft.setText}
          className="max-h-32"
        />
      </Field>
      <DraftAttachments draft={draft} />
      <Button
        variant="secondary"
        icon={Camera}
        label={t('serviceRequests.completion.addPhoto')}
        onPress={draft.openPicker}
      />
      <Button
        label={t('serviceRequests.actions.resolved')}
        isLoading={draft.isEnqueuing}
        onPress={() => void completeRequest()}
      />
    </Sheet>
  );
}
