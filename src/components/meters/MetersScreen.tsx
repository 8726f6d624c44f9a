import { useLocalSearchParams } from 'expo-router';

import { useIsOffice } from '@/hooks/useSession';

import { HouseMetersScreen } from './HouseMetersScreen';
import { MeterReportScreen } from './MeterReportScreen';

export function MetersScreen() {
  const { houseId } = useLocalSearchParams<{ houseId?: string }>();
  const isOffice = useIsOffice();
  return isOffice && !houseId ? <MeterReportScreen /> : <HouseMetersScreen houseId={houseId} />;
}
