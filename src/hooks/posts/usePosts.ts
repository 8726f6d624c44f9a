import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import {
  createPost,
  deletePost,
  getPost,
  listPosts,
  markAllPostsRead,
  markPostRead,
  updatePost,
} from '@/http/generated/api';
import type { PostResponse, PostSource, PostUpdate } from '@/http/generated/api.schemas';
import { createPostBody } from '@/http/generated/validation';
import { getInitialItemOptions } from '@/http/queryClient';
import { type Attachment, uploadAttachments } from '@/services/attachments';
import { goBack } from '@/services/navigation';

export function useFeed(source: PostSource | undefined) {
  return usePagedQuery({
    queryKey: ['posts', 'list', { source }],
    fetchPage: (page) => listPosts({ ...page, source }),
    isPersisted: true,
  });
}

export function usePost(postId: string) {
  return useScreenQuery({
    queryKey: ['posts', 'detail', postId],
    queryFn: () => getPost(postId),
    ...getInitialItemOptions<PostResponse>('posts', postId),
  });
}

/** Creates a post, or edits `post`. */
export function usePostForm(post?: PostResponse) {
  const { t } = useTranslation();
  const { files } = useServices();
  return useApiForm({
    schema: createPostBody,
    defaultValues: {
      title: post?.title ?? '',
      body: post?.body ?? '',
      documentId: post?.document?.id ?? null,
      photos: (post?.images ?? []) as Attachment[],
    },
    submit: async ({ photos, ...values }, { photos: changedPhotos, ...changes }) => {
      const fileIds = await uploadAttachments(files, photos, values.clientId);
      return post
        ? updatePost(post.id, { ...changes, ...(changedPhotos && { fileIds }) })
        : createPost({ ...values, fileIds });
    },
    invalidates: ['posts'],
    successMessage: post ? t('common.saved') : t('posts.published'),
    onSuccess: goBack,
  });
}

export function useUpdatePost(postId: string) {
  return useApiMutation({
    mutationFn: (changes: PostUpdate) => updatePost(postId, changes),
    invalidates: ['posts', 'home'],
  });
}

export function useDeletePost(postId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deletePost(postId),
    invalidates: ['posts', 'home'],
    successMessage: t('posts.deleted'),
    onSuccess: goBack,
  });
}

export function useMarkPostReadOnMount(postId: string): void {
  const { mutate } = useApiMutation({
    mutationFn: markPostRead,
    invalidates: ['posts', 'home', 'notifications'],
    isSilent: true,
  });
  useEffect(() => mutate(postId), [mutate, postId]);
}

export function useMarkAllPostsRead() {
  return useApiMutation({ mutationFn: () => markAllPostsRead(), invalidates: ['posts', 'home'] });
}
