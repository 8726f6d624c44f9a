import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { usePost } from '@/hooks/posts/usePosts';
import { useRouteId } from '@/hooks/useRouteId';

import { PostFormScreen } from './PostFormScreen';

export function EditPostScreen() {
  const { t } = useTranslation();
  const query = usePost(useRouteId());
  return (
    <QueryScreen title={t('posts.edit')} query={query}>
      {(post) => <PostFormScreen post={post} />}
    </QueryScreen>
  );
}
