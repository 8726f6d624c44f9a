import { useLocalSearchParams } from 'expo-router';

import { TownBillsScreen } from '@/components/bills/TownBillsScreen';
import { useIsOffice } from '@/hooks/useSession';

import { HouseBillsScreen } from './HouseBillsScreen';
import { PaymentsScreen } from './PaymentsScreen';

export function BillsScreen() {
  const { houseId } = useLocalSearchParams<{ houseId?: string }>();
  const isOffice = useIsOffice();
  if (!isOffice) {
    return <PaymentsScreen />;
  }
  return houseId ? <HouseBillsScreen /> : <TownBillsScreen />;
}
