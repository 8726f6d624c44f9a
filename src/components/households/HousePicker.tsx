import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useHouses } from '@/hooks/households/useHouses';
import { useUser } from '@/hooks/useSession';
import type { HouseResponse } from '@/http/generated/api.schemas';

interface HousePickerProps {
  selectedId?: string | null;
  onSelect: (house: HouseResponse) => void;
}

/** Holds the search text inside the sheet's portal, so that typing renders in one pass. */
export function HousePicker({ selectedId, onSelect }: HousePickerProps) {
  const { t } = useTranslation();
  const isGuard = useUser().role === 'guard';
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = useHouses(search);

  const emptyState = search.trim() ? (
    <EmptyState
      icon={SearchX}
      title={t('households.houses.noMatchTitle')}
      message={t('households.houses.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon={House}
      title={t('households.houses.emptyTitle')}
      message={t('households.houses.emptyPickerMessage')}
    />
  );

  return (
    <>
      <SearchInput
        label={t(isGuard ? 'households.houses.searchByNumber' : 'households.houses.search')}
        value={search}
        onChange={setSearch}
      />
      {/* The minimum height keeps the search input still while the results change. */}
      <View className="gap-3" style={{ minHeight: height * 0.75 }}>
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {(houses) =>
            houses.length === 0 ? (
              emptyState
            ) : (
              <RowGroup>
                {houses.map((house) => (
                  <Row
                    key={house.id}
                    icon={House}
                    title={t('common.house', { number: house.address })}
                    meta={house.ownerName ?? house.contactName}
                    isSelected={house.id === selectedId}
                    onPress={() => onSelect(house)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
        {query.hasMore && (
          <Button
            variant="secondary"
            label={t('households.houses.showMore')}
            isLoading={query.isFetchingMore}
            onPress={() => query.fetchMore?.()}
          />
        )}
      </View>
    </>
  );
}
