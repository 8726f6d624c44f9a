import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuditEntryRow } from '@/components/audit/AuditEntryRow';
import { Chip } from '@/components/ui/actions/Chip';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useAuditEntries } from '@/hooks/audit/useAuditEntries';
import { useHouse } from '@/hooks/households/useHouses';
import { useCalendar } from '@/hooks/useCalendar';

import { HousePickerSheet } from './HousePickerSheet';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const params = useLocalSearchParams<{ houseId?: string; recordId?: string }>();
  const [houseId, setHouseId] = useState(params.houseId);
  const [isChoosingHouse, setIsChoosingHouse] = useState(false);
  const house = useHouse(houseId ?? '').data;
  const query = useAuditEntries({ houseId, recordId: params.recordId });

  const filters = (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        label={t('audit.wholeTown')}
        isSelected={!houseId}
        onPress={() => setHouseId(undefined)}
      />
      <Chip
        label={house ? t('common.house', { number: house.address }) : t('audit.oneHouse')}
        isSelected={!!houseId}
        onPress={() => setIsChoosingHouse(true)}
      />
    </View>
  );

  return (
    <StackScreen title={t('audit.title')}>
      <PagedList
        query={query}
        header={!params.recordId && filters}
        getSectionLabel={(entry) => calendar.formatDay(entry.createdAt)}
        renderItem={(entry) => (
          <AuditEntryRow entry={entry} time={calendar.formatTime(entry.createdAt)} />
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        }
      />
      {isChoosingHouse && (
        <HousePickerSheet
          title={t('households.house.title')}
          selectedId={houseId}
          onSelect={({ id }) => setHouseId(id)}
          onClose={() => setIsChoosingHouse(false)}
        />
      )}
    </StackScreen>
  );
}
