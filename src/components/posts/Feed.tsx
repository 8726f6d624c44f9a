import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useFeed, useMarkAllPostsRead } from '@/hooks/posts/usePosts';
import type { PostSource } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';
import { showConfirmation } from '@/stores/useDialogStore';

import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

interface FeedProps {
  /** Home's cards, which scroll with the posts. */
  summary: ReactNode;
  unreadCount: number;
}

function openPostForm(): void {
  router.push('/posts/new');
}

export function Feed({ summary, unreadCount }: FeedProps) {
  const { t } = useTranslation();
  const [source, setSource] = useState<PostSource>();
  const feed = useFeed(source);
  const markAllRead = useMarkAllPostsRead();

  function confirmMarkAllRead(): void {
    showConfirmation({
      title: t('posts.markAllRead.title'),
      confirmLabel: t('posts.markAllRead.confirm'),
      requiresNetwork: true,
      onConfirm: markAllRead.mutate,
    });
  }

  return (
    <PagedList
      query={feed}
      layout="cards"
      renderItem={(post) => <PostCard post={post} />}
      skeleton={<PostSkeleton />}
      onRefresh={() => invalidateResources(['posts', 'home', 'dispatch', 'bills'])}
      header={
        <>
          {summary}
          <View className="-mb-2 flex-row items-center gap-2">
            <Text role="heading" variant="heading">
              {t('posts.news')}
            </Text>
            <View className="flex-1 items-start">
              {unreadCount > 0 && (
                <Touchable
                  onPress={confirmMarkAllRead}
                  className="min-h-11 max-w-full justify-center"
                >
                  <Badge label={t('posts.unreadCount', { count: unreadCount })} />
                </Touchable>
              )}
            </View>
            <IconButton
              icon={Plus}
              label={t('posts.create')}
              variant="primary"
              requiresNetwork
              onPress={openPostForm}
            />
          </View>
          <ChipBar
            value={source}
            onChange={setSource}
            options={[
              { value: undefined, label: t('common.all') },
              { value: 'management', label: t('common.management') },
              { value: 'residents', label: t('posts.residents') },
            ]}
          />
        </>
      }
      empty={
        <EmptyState
          icon={Newspaper}
          title={t('posts.empty.title')}
          message={t('posts.empty.message')}
          action={{
            label: t('posts.empty.action'),
            icon: Plus,
            requiresNetwork: true,
            onPress: openPostForm,
          }}
        />
      }
    />
  );
}
