import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useVisitorExit } from '@/hooks/gate/useGateActions';
import { useVisitors } from '@/hooks/gate/useGateLists';
import { useMatches } from '@/hooks/passes/useMatches';

import { VisitorRow } from './VisitorRow';

export function VisitorsScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useVisitors();
  const matches = useMatches(query.data, text);
  const logExit = useVisitorExit();
  const isSearching = !!text.trim();
  const emptyKey = isSearching ? 'noMatch' : 'empty';

  return (
    <StackScreen
      title={t('gate.inside.title')}
      offlineMessage={t('gate.offline')}
      footer={
        <Button
          label={t('gate.exit.title')}
          variant="outline"
          onPress={() => router.push('/pass-entries/exit')}
        />
      }
    >
      <PagedList
        query={isSearching ? { ...query, data: query.data && matches } : query}
        header={<SearchInput label={t('gate.inside.search')} value={text} onChange={setText} />}
        renderItem={(visitor) => (
          <VisitorRow visitor={visitor} onExit={() => void logExit(visitor)} />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t(`gate.inside.${emptyKey}Title`)}
            message={t(`gate.inside.${emptyKey}Message`)}
          />
        }
      />
    </StackScreen>
  );
}
