import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ContentMenuButton } from '@/components/moderation/ContentMenuButton';
import { useDeleteComment, useToggleCommentHidden } from '@/hooks/posts/useComments';
import { useUser } from '@/hooks/useSession';
import type { CommentResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function CommentMenuButton({ comment }: { comment: CommentResponse }) {
  const { t } = useTranslation();
  const user = useUser();
  const toggleHidden = useToggleCommentHidden();
  const deleteComment = useDeleteComment();

  function confirmDeletion(): void {
    showConfirmation({
      title: t('posts.deleteComment.title'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => deleteComment.mutate(comment),
    });
  }

  return (
    <ContentMenuButton
      label={t('posts.commentActions', { name: comment.authorName })}
      title={t('posts.comment')}
      variant="plain"
      target={{ postId: comment.postId, commentId: comment.id }}
      author={comment}
      isLoading={toggleHidden.isPending || deleteComment.isPending}
      items={[
        user.role === 'manager' && {
          label: t(comment.hidden ? 'posts.restore' : 'posts.hide'),
          icon: comment.hidden ? Eye : EyeOff,
          onPress: () => toggleHidden.mutate(comment),
        },
        user.id === comment.authorId && {
          label: t('posts.deleteComment.label'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
