import { useLocalSearchParams } from 'expo-router';

import { useIsManager } from '@/hooks/useSession';

import { HouseMetersScreen } from './HouseMetersScreen';
import { MeterReportScreen } from './MeterReportScreen';

export function MetersScreen() {
  const { houseId } = useLocalSearchParams<{ houseId?: string }>();
  const isManager = useIsManager();
  return isManager && !houseId ? <MeterReportScreen /> : <HouseMetersScreen houseId={houseId} />;
}
