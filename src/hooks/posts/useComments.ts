import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createComment, deleteComment, listComments, updateComment } from '@/http/generated/api';
import type { CommentResponse } from '@/http/generated/api.schemas';
import type { PagedData } from '@/http/pagedData';
import { queryClient } from '@/http/queryClient';

function getCommentsKey(postId: string) {
  return ['comments', 'list', postId] as const;
}

/** Shows `comment` without waiting for the refetch. */
function cacheNewComment(comment: CommentResponse): void {
  queryClient.setQueryData<PagedData<CommentResponse>>(
    getCommentsKey(comment.postId),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, items: [comment, ...page.items] } : page,
        ),
      },
  );
}

export function useComments(postId: string) {
  return usePagedQuery({
    queryKey: getCommentsKey(postId),
    recordId: postId,
    fetchPage: (page) => listComments(postId, { ...page, isNewestFirst: true }),
  });
}

export function useCreateComment(postId: string, onCreated?: (commentId: string) => void) {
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
    successMessage: t('posts.commentAdded'),
    onSuccess: (comment) => {
      cacheNewComment(comment);
      onCreated?.(comment.id);
    },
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
