import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useFaqEntries } from '@/hooks/faq/useFaq';
import { useIsManager, useUser } from '@/hooks/useSession';

import { FaqRow } from './FaqRow';
import { FaqSkeleton } from './FaqSkeleton';

const CREATE_ACTION = { icon: Plus, requiresNetwork: true, onPress: () => router.push('/faq/new') };

export function FaqScreen() {
  const { t } = useTranslation();
  const { houseId } = useUser();
  const isManager = useIsManager();
  const [searchText, setSearchText] = useState('');
  const [expandedId, setExpandedId] = useState<string>();
  const entries = useFaqEntries(searchText);
  const isSearching = !!searchText.trim();
  const canReorder = isManager && !isSearching && (entries.data?.length ?? 0) > 1;

  return (
    <StackScreen
      title={t('faq.title')}
      offlineMessage={entries.data && t('faq.offline')}
      action={isManager && <IconButton {...CREATE_ACTION} label={t('faq.create')} />}
    >
      <PagedList
        query={entries}
        skeleton={<FaqSkeleton />}
        header={<SearchInput label={t('faq.search')} value={searchText} onChange={setSearchText} />}
        renderItem={(entry) => (
          <FaqRow
            entry={entry}
            hasPreview={isSearching}
            isExpanded={entry.id === expandedId}
            onToggle={() => setExpandedId(entry.id === expandedId ? undefined : entry.id)}
          />
        )}
        empty={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              title={t('faq.noMatches.title')}
              message={t('faq.noMatches.message')}
            />
          ) : (
            <EmptyState
              icon={CircleHelp}
              title={t('faq.empty.title')}
              message={t('faq.empty.message')}
              action={isManager && { ...CREATE_ACTION, label: t('faq.empty.action') }}
            />
          )
        }
        footer={
          <RowGroup>
            {canReorder && (
              <Row
                icon={ArrowDownUp}
                title={t('faq.order.action')}
                onPress={() => router.push('/faq/order')}
              />
            )}
            {!!houseId && !!entries.data && (
              <Row
                icon={MessageSquare}
                title={t('faq.ask.title')}
                meta={t('faq.ask.message')}
                onPress={() => router.push('/requests/new')}
              />
            )}
          </RowGroup>
        }
      />
    </StackScreen>
  );
}
