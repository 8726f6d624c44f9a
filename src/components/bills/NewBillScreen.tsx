import { useLocalSearchParams } from 'expo-router';

import { BillFormScreen } from './BillFormScreen';

export function NewBillScreen() {
  const { houseId } = useLocalSearchParams<{ houseId?: string }>();
  return <BillFormScreen initialHouseId={houseId} />;
}
