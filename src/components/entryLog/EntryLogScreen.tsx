import DoorOpen from 'lucide-react-native/icons/door-open';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/passes/EntryRow';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { type Period, useEntrySearch } from '@/hooks/gate/useEntrySearch';
import { useCalendar } from '@/hooks/useCalendar';

import { PeriodFilter } from './PeriodFilter';

/** The managers' search of the entry log. */
export function EntryLogScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [search, setSearch] = useState('');
  const [period, setPeriod] = useState<Period>({});
  const { query, exportEntries, isExporting } = useEntrySearch(search, period);
  const emptyKey = search.trim() || period.from ? 'noMatch' : 'empty';

  return (
    <StackScreen
      title={t('gate.log.title')}
      action={
        <IconButton
          icon={Download}
          label={t('gate.log.export')}
          isLoading={isExporting}
          requiresNetwork
          onPress={exportEntries}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SearchInput label={t('gate.log.search')} value={search} onChange={setSearch} />
            <PeriodFilter period={period} onChange={setPeriod} />
            <Text variant="meta" color="muted">
              {t('gate.log.audited')}
            </Text>
          </>
        }
        getSectionLabel={(entry) => calendar.formatDay(entry.enteredAt)}
        renderItem={(entry) => <EntryRow entry={entry} isDayHidden />}
        empty={
          <EmptyState
            icon={DoorOpen}
            title={t(`gate.log.${emptyKey}Title`)}
            message={t(`gate.log.${emptyKey}Message`)}
          />
        }
      />
    </StackScreen>
  );
}
