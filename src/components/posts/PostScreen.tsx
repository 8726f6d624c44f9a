import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { usePost } from '@/hooks/posts/usePosts';
import { useRouteId } from '@/hooks/useRouteId';

import { PostDetail } from './PostDetail';
import { PostSkeleton } from './PostSkeleton';

export function PostScreen() {
  const { t } = useTranslation();
  const query = usePost(useRouteId());
  return (
    <QueryScreen title={t('posts.title')} query={query} skeleton={<PostSkeleton />}>
      {(post) => <PostDetail post={post} />}
    </QueryScreen>
  );
}
