import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDeleteComment } from '@/hooks/posts/useComments';
import { useUser } from '@/hooks/useSession';
import type { CommentResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { AuthorLine } from './AuthorLine';

export function CommentItem({ comment }: { comment: CommentResponse }) {
  const { t } = useTranslation();
  const user = useUser();
  const deleteComment = useDeleteComment();

  function confirmDeletion(): void {
    showConfirmation({
      title: t('posts.deleteComment.title'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteComment.mutate(comment),
    });
  }

  return (
    <View className="gap-1.5 px-4 py-3">
      <AuthorLine
        record={comment}
        action={
          comment.authorId === user.id && (
            <IconButton
              icon={Trash}
              label={t('posts.deleteComment.label')}
              variant="plain"
              requiresNetwork
              onPress={confirmDeletion}
            />
          )
        }
      />
      <Text selectable className="pl-[52px]">
        {comment.text}
      </Text>
    </View>
  );
}
