import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createComment, deleteComment, listComments, updateComment } from '@/http/generated/api';
import type { CommentResponse } from '@/http/generated/api.schemas';

export function useComments(postId: string) {
  return usePagedQuery({
    queryKey: ['comments', 'list', postId],
    recordId: postId,
    fetchPage: (page) => listComments(postId, page),
  });
}

export function useCreateComment(postId: string) {
  const { t } = useTranslation();
  const sendCreate = useIdempotentCreate();
  return useApiMutation({
    mutationFn: (text: string) =>
      sendCreate({
        target: postId,
        values: text.trim(),
        send: (clientId) => createComment(postId, { text, clientId }),
      }),
    invalidates: ['comments', 'posts'],
    // The comment is appended to the list, often below the visible area.
    successMessage: t('posts.commentAdded'),
  });
}

export function useToggleCommentHidden() {
  return useApiMutation({
    mutationFn: ({ postId, id, hidden }: CommentResponse) =>
      updateComment(postId, id, { hidden: !hidden }),
    invalidates: ['comments', 'posts', 'moderation', 'home'],
  });
}

export function useDeleteComment() {
  return useApiMutation({
    mutationFn: (comment: CommentResponse) => deleteComment(comment.postId, comment.id),
    invalidates: ['comments', 'posts'],
  });
}
