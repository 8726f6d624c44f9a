import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import type { CommentResponse } from '@/http/generated/api.schemas';

import { AuthorLine } from './AuthorLine';
import { CommentMenuButton } from './CommentMenuButton';

export function CommentItem({ comment }: { comment: CommentResponse }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 px-4 py-3">
      <AuthorLine record={comment} action={<CommentMenuButton comment={comment} />} />
      <View className="items-start gap-1.5 pl-[52px]">
        <Text selectable color={comment.hidden ? 'muted' : 'foreground'} className="self-stretch">
          {comment.text}
        </Text>
        {comment.hidden && <Badge icon={EyeOff} tone="warning" label={t('posts.hiddenComment')} />}
      </View>
    </View>
  );
}
