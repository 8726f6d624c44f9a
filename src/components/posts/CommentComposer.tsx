import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/ui/fields/Composer';
import { useCreateComment } from '@/hooks/posts/useComments';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { createCommentBodyTextMax } from '@/http/generated/validation';
import { useIsOffline } from '@/stores/useConnectionStore';

interface CommentComposerProps {
  postId: string;
  onCreated?: (commentId: string) => void;
}

export function CommentComposer({ postId, onCreated }: CommentComposerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isOffline = useIsOffline();
  const createComment = useCreateComment(postId, onCreated);
  const hasText = !!text.trim();
  useDiscardConfirmation(hasText);

  function removeSentText(sentText: string): void {
    // The input stays editable during the request, so it can hold more than `sentText`.
    setText((currentText) => currentText.replace(sentText, '').trimStart());
  }

  return (
    <Composer
      label={t('posts.commentPlaceholder')}
      text={text}
      onChangeText={setText}
      lengthLimit={createCommentBodyTextMax}
      canSend={hasText && !isOffline}
      isSending={createComment.isPending}
      onSend={() => createComment.mutate(text, { onSuccess: () => removeSentText(text) })}
    />
  );
}
