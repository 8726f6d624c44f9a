import { useLocalSearchParams } from 'expo-router';

import { useIsManager } from '@/hooks/useSession';

import { HouseBillsScreen } from './HouseBillsScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { TownBillsScreen } from './TownBillsScreen';

export function BillsScreen() {
  const { houseId } = useLocalSearchParams<{ houseId?: string }>();
  const isManager = useIsManager();
  if (!isManager) {
    return <PaymentsScreen />;
  }
  return houseId ? <HouseBillsScreen houseId={houseId} /> : <TownBillsScreen />;
}
