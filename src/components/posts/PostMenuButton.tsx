import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ContentMenuButton } from '@/components/moderation/ContentMenuButton';
import { useDeletePost, useUpdatePost } from '@/hooks/posts/usePosts';
import { useUser } from '@/hooks/useSession';
import type { PostResponse } from '@/http/generated/api.schemas';
import { goBack } from '@/services/navigation';
import { showConfirmation } from '@/stores/useDialogStore';

export function PostMenuButton({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const user = useUser();
  const updatePost = useUpdatePost(post.id);
  const deletePost = useDeletePost(post.id);
  const isManager = user.role === 'manager';
  const isAuthor = user.id === post.authorId;

  function confirmDeletion(): void {
    showConfirmation({
      title: t('posts.delete.title'),
      message: t('posts.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deletePost.mutate,
    });
  }

  return (
    <ContentMenuButton
      title={t('posts.title')}
      target={{ postId: post.id }}
      author={post}
      isLoading={updatePost.isPending || deletePost.isPending}
      onBlocked={goBack}
      items={[
        isAuthor && {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => router.push(`/posts/${post.id}/edit`),
        },
        isManager && {
          label: t(post.pinned ? 'posts.unpin' : 'posts.pin'),
          icon: post.pinned ? PinOff : Pin,
          onPress: () => updatePost.mutate({ pinned: !post.pinned }),
        },
        isManager && {
          label: t(post.hidden ? 'posts.restore' : 'posts.hide'),
          icon: post.hidden ? Eye : EyeOff,
          onPress: () => updatePost.mutate({ hidden: !post.hidden }),
        },
        isAuthor && {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
