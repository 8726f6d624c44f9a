import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { ChipBar } from '@/components/ui/actions/ChipBar';
import { IconButton } from '@/components/ui/actions/IconButton';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { type HouseFilter, useHouses } from '@/hooks/households/useHouses';
import { useIsManager } from '@/hooks/useSession';

import { HouseRow } from './HouseRow';

const FILTERS = {
  all: {},
  withOwner: { hasOwner: true },
  withoutOwner: { hasOwner: false },
  archive: { isArchived: true },
} satisfies Record<string, HouseFilter>;

export function HousesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filterName, setFilterName] = useState<keyof typeof FILTERS>('all');
  const isManager = useIsManager();
  const query = useHouses(search, FILTERS[filterName]);

  const header = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="outline"
          icon={FileSpreadsheet}
          label={t('households.houses.import')}
          onPress={() => router.push('/houses/import')}
          className="grow"
        />
        {isManager && (
          <Button
            isCompact
            variant="outline"
            icon={Printer}
            label={t('households.houses.inviteSheet')}
            onPress={() => router.push('/houses/invites')}
            className="grow"
          />
        )}
      </View>
      <SearchInput label={t('households.houses.search')} value={search} onChange={setSearch} />
      <ChipBar
        value={filterName}
        onChange={setFilterName}
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'withOwner', label: t('households.houses.withOwner') },
          { value: 'withoutOwner', label: t('households.houses.withoutOwner') },
          { value: 'archive', label: t('households.houses.archive') },
        ]}
      />
    </>
  );

  function renderEmptyState() {
    if (!search && filterName === 'archive') {
      return (
        <EmptyState
          icon={Archive}
          title={t('households.archive.emptyTitle')}
          message={t('households.archive.emptyMessage')}
        />
      );
    }
    if (search || filterName !== 'all') {
      return (
        <EmptyState
          icon={SearchX}
          title={t('households.houses.noMatchTitle')}
          message={t('households.houses.noMatchMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon={House}
        title={t('households.houses.emptyTitle')}
        message={t('households.houses.emptyMessage')}
        action={{
          label: t('households.houses.importFromFile'),
          icon: FileSpreadsheet,
          onPress: () => router.push('/houses/import'),
        }}
      />
    );
  }

  return (
    <StackScreen
      title={t('households.manage.houses.title')}
      action={
        <IconButton
          icon={Plus}
          label={t('households.houses.add')}
          requiresNetwork
          onPress={() => router.push('/houses/new')}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        renderItem={(house) => <HouseRow house={house} />}
        empty={renderEmptyState()}
      />
    </StackScreen>
  );
}
