import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { getDocumentSection, sortDocuments } from '@/domain/documents/sections';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { useIsManager } from '@/hooks/useSession';
import type { DocumentResponse } from '@/http/generated/api.schemas';
import { matchesSearch } from '@/utils/search';
import { joinMeta } from '@/utils/text';

import { DocumentRow } from './DocumentRow';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch } = useDocuments();
  const matches = data?.filter(({ title, houseNumber }) =>
    matchesSearch(joinMeta(title, houseNumber), searchText),
  );
  const createAction = {
    label: t('documents.create'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => router.push('/documents/new'),
  };

  function getSectionLabel(document: DocumentResponse): string {
    const section = getDocumentSection(document);
    if (section === 'house') {
      return t(isManager ? 'documents.forHouses' : 'documents.forOwnHouse');
    }
    return t(`documents.groups.${section}`);
  }

  return (
    <StackScreen
      title={t('documents.listTitle')}
      offlineMessage={data && t('documents.offline')}
      action={isManager && <IconButton {...createAction} />}
    >
      <PagedList
        query={{ data: matches && sortDocuments(matches, isManager), error, refetch }}
        getSectionLabel={getSectionLabel}
        renderItem={(document) => <DocumentRow document={document} />}
        header={
          !!data?.length && (
            <SearchInput
              label={t('documents.search')}
              value={searchText}
              onChange={setSearchText}
            />
          )
        }
        empty={
          data?.length ? (
            <EmptyState
              icon={SearchX}
              title={t('documents.noMatches.title')}
              message={t('documents.noMatches.message')}
            />
          ) : (
            <EmptyState
              icon={FolderOpen}
              title={t('documents.empty.title')}
              message={t('documents.empty.message')}
              action={isManager && createAction}
            />
          )
        }
      />
    </StackScreen>
  );
}
