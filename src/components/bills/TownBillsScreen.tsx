import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HousePickerSheet } from '@/components/households/HousePickerSheet';
import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useBillTotals } from '@/hooks/bills/useBills';

import { AmountCardSkeleton } from './AmountCardSkeleton';
import { openHouseBills } from './openHouseBills';
import { TownBillList } from './TownBillList';

export function TownBillsScreen() {
  const { t } = useTranslation();
  const latestTotalsQuery = useBillTotals();
  const [isChoosingHouse, setIsChoosingHouse] = useState(false);
  const skeleton = (
    <>
      <AmountCardSkeleton />
      <RowsSkeleton />
    </>
  );
  return (
    <QueryScreen title={t('bills.title')} query={latestTotalsQuery} skeleton={skeleton}>
      {({ period, reviewCount }) => (
        <StackScreen
          title={t('bills.title')}
          action={
            <IconButton
              icon={Search}
              label={t('bills.town.findHouse')}
              onPress={() => setIsChoosingHouse(true)}
            />
          }
          footer={
            <View className="flex-row gap-2">
              <Button
                label={t('billing.run.title')}
                className="flex-1"
                onPress={() => router.push('/bills/run')}
                requiresNetwork
              />
              <IconButton
                icon={FileUp}
                label={t('billing.import.title')}
                className="size-[52px] rounded-xl"
                onPress={() => router.push('/bills/import')}
                requiresNetwork
              />
              <IconButton
                icon={Plus}
                label={t('bills.form.newTitle')}
                className="size-[52px] rounded-xl"
                onPress={() => router.push('/bills/new')}
                requiresNetwork
              />
            </View>
          }
        >
          <TownBillList latestPeriod={period} reviewCount={reviewCount} />
          {isChoosingHouse && (
            <HousePickerSheet
              title={t('bills.town.findHouse')}
              onSelect={(house) => openHouseBills(house.id)}
              onClose={() => setIsChoosingHouse(false)}
            />
          )}
        </StackScreen>
      )}
    </QueryScreen>
  );
}
