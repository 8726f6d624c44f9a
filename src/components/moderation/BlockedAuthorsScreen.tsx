import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useBlockedAuthors } from '@/hooks/moderation/useBlockedAuthors';

import { BlockedAuthorRow } from './BlockedAuthorRow';

export function BlockedAuthorsScreen() {
  const { t } = useTranslation();
  const authors = useBlockedAuthors();
  return (
    <StackScreen title={t('moderation.blocked.title')}>
      <PagedList
        query={authors}
        renderItem={(author) => <BlockedAuthorRow author={author} />}
        skeleton={<RowsSkeleton rowCount={2} />}
        header={!!authors.data?.length && <Text color="muted">{t('moderation.blocked.note')}</Text>}
        empty={
          <EmptyState
            icon={UserX}
            title={t('moderation.blocked.emptyTitle')}
            message={t('moderation.blocked.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
