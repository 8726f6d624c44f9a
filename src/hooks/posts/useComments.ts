import { useApiMutation } from '@/hooks/useApiMutation';
import { useClientId } from '@/hooks/useClientId';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createComment, deleteComment, listComments } from '@/http/generated/api';
import type { CommentResponse } from '@/http/generated/api.schemas';

export function useComments(postId: string) {
  return usePagedQuery({
    queryKey: ['comments', 'list', postId],
    fetchPage: (page) => listComments(postId, page),
  });
}

export function useCreateComment(postId: string) {
  const [clientId, renewClientId] = useClientId();
  return useApiMutation({
    mutationFn: (text: string) => createComment(postId, { text, clientId }),
    invalidates: ['comments', 'posts'],
    onSuccess: renewClientId,
  });
}

export function useDeleteComment() {
  return useApiMutation({
    mutationFn: (comment: CommentResponse) => deleteComment(comment.postId, comment.id),
    invalidates: ['comments', 'posts'],
  });
}
