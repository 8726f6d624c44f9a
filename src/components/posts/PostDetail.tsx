import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useComments } from '@/hooks/posts/useComments';
import { useMarkPostReadOnMount } from '@/hooks/posts/usePosts';
import type { PostResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';

import { AuthorLine } from './AuthorLine';
import { CommentComposer } from './CommentComposer';
import { CommentItem } from './CommentItem';
import { PostBadges } from './PostBadges';
import { PostGallery } from './PostGallery';
import { PostMenuButton } from './PostMenuButton';

export function PostDetail({ post }: { post: PostResponse }) {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  const [newCommentId, setNewCommentId] = useState<string>();
  const { document } = post;
  useMarkPostReadOnMount(post.id);

  return (
    <StackScreen
      isChat
      title={t('posts.title')}
      action={<PostMenuButton post={post} />}
      footer={<CommentComposer postId={post.id} onCreated={setNewCommentId} />}
    >
      <PagedList
        query={comments}
        scrollToFirstItemKey={newCommentId}
        renderItem={(comment) => <CommentItem comment={comment} />}
        skeleton={<RowsSkeleton rowCount={2} />}
        empty={<Text color="muted">{t('posts.noComments')}</Text>}
        onRefresh={() => invalidateResources(['posts', 'comments'])}
        header={
          <>
            {post.hidden && (
              <Notice icon={EyeOff} tone="warning" message={t('posts.hiddenNotice')} />
            )}
            {post.images.length > 0 && <PostGallery images={post.images} />}
            <PostBadges post={post} />
            <Text role="heading" selectable variant="title" className="text-[26px] leading-[32px]">
              {post.title}
            </Text>
            <AuthorLine record={post} />
            <Text selectable className="text-[16px] leading-[24px]">
              {post.body}
            </Text>
            {document && (
              <RowGroup>
                <Row
                  icon={FileText}
                  tone="info"
                  title={document.title}
                  meta={t('documents.title')}
                  onPress={() => router.push(`/documents/${document.id}`)}
                />
              </RowGroup>
            )}
            <SectionLabel label={t('posts.comments')} />
          </>
        }
      />
    </StackScreen>
  );
}
