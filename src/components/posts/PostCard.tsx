import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileImage } from '@/components/files/FileImage';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { useCalendar } from '@/hooks/useCalendar';
import type { PostResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatAuthorOrigin } from './formatAuthor';
import { PostBadges } from './PostBadges';

export function PostCard({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [coverImage] = post.images;

  return (
    <Card onPress={() => router.push(`/posts/${post.id}`)} className="p-0">
      {coverImage && (
        <View className="aspect-[5/2] bg-inset">
          <FileImage file={coverImage} />
          <ThemeScope scheme="dark" className="flex-row items-start gap-2 p-3">
            <View className="flex-1">
              <PostBadges post={post} />
            </View>
            {post.images.length > 1 && <Badge icon={Images} label={String(post.images.length)} />}
          </ThemeScope>
        </View>
      )}
      <View className="gap-1 p-4">
        {!coverImage && <PostBadges post={post} />}
        <View className="flex-row items-center gap-2">
          <Text variant="meta" color="muted" numberOfLines={2} className="flex-1">
            {joinMeta(
              post.authorRole !== 'manager' && post.authorName,
              formatAuthorOrigin(t, post),
              calendar.formatAge(post.createdAt),
            )}
          </Text>
          {post.isUnread && (
            <Text variant="caption" color="accent">
              {t('posts.unread')}
            </Text>
          )}
        </View>
        <Text variant="heading" numberOfLines={3}>
          {post.title}
        </Text>
        <Text color="muted" numberOfLines={2}>
          {post.body.replace(/\s+/g, ' ')}
        </Text>
        {post.document && (
          <View className="mt-1.5 flex-row items-center gap-1.5">
            <Icon icon={FileText} size={15} color="info" />
            <Text variant="meta" color="info" numberOfLines={1} className="flex-1">
              {post.document.title}
            </Text>
          </View>
        )}
        {post.commentCount > 0 && (
          <View className="mt-1.5 flex-row items-center gap-1.5">
            <Icon icon={MessageCircle} size={15} color="muted" />
            <Text variant="meta" color="muted">
              {t('posts.commentCount', { count: post.commentCount })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
