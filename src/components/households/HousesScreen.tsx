import { router } from 'expo-router';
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
import { useHouses } from '@/hooks/households/useHouses';

import { HouseRow } from './HouseRow';

export function HousesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [hasOwner, setHasOwner] = useState<boolean>();
  const query = useHouses(search, hasOwner);
  const isFiltered = !!search || hasOwner !== undefined;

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
        <Button
          isCompact
          variant="outline"
          icon={Printer}
          label={t('households.houses.inviteSheet')}
          onPress={() => router.push('/houses/invites')}
          className="grow"
        />
      </View>
      <SearchInput label={t('households.houses.search')} value={search} onChange={setSearch} />
      <ChipBar
        value={hasOwner}
        onChange={setHasOwner}
        options={[
          { value: undefined, label: t('common.all') },
          { value: true, label: t('households.houses.withOwner') },
          { value: false, label: t('households.houses.withoutOwner') },
        ]}
      />
    </>
  );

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
        empty={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('households.houses.noMatchTitle')}
              message={t('households.houses.noMatchMessage')}
            />
          ) : (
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
          )
        }
      />
    </StackScreen>
  );
}
