import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { type GateHouse, useGateHouses } from '@/hooks/passes/useGateHouses';
import { useMatches } from '@/hooks/passes/useMatches';

const MAX_MATCH_COUNT = 6;

/** Searches the houses stored on the guard's phone. Place it in a Sheet. */
export function GateHouseSearch({ onSelect }: { onSelect: (house: GateHouse) => void }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const query = useGateHouses();
  const houses = useMatches(query.data, text).slice(0, MAX_MATCH_COUNT);

  return (
    <>
      <SearchInput label={t('gate.houses.search')} value={text} onChange={setText} autoFocus />
      {/* The minimum height keeps the search input still while the results change. */}
      <View style={{ minHeight: height * 0.6 }}>
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {() =>
            houses.length === 0 ? (
              <Text color="muted" className="py-4 text-center">
                {t(text.trim() ? 'gate.houses.noMatch' : 'gate.houses.hint')}
              </Text>
            ) : (
              <RowGroup>
                {houses.map((house) => (
                  <Row
                    key={house.id}
                    icon={House}
                    title={t('common.house', { number: house.houseNumber })}
                    onPress={() => onSelect(house)}
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
      </View>
    </>
  );
}
