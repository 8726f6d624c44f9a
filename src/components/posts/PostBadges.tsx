import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import type { PostResponse } from '@/http/generated/api.schemas';

export function PostBadges({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  if (!post.pinned && !post.hidden) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {post.pinned && <Badge icon={Pin} label={t('posts.pinned')} />}
      {post.hidden && <Badge icon={EyeOff} tone="warning" label={t('posts.hidden')} />}
    </View>
  );
}
