import { useLocalSearchParams } from 'expo-router';

import { StoredTariffForm } from './StoredTariffForm';
import { TariffForm } from './TariffForm';

/** With `tariffId`, sets the next rate of that tariff's service. */
export function NewTariffScreen() {
  const { tariffId } = useLocalSearchParams<{ tariffId?: string }>();
  return tariffId ? <StoredTariffForm tariffId={tariffId} isEdit={false} /> : <TariffForm />;
}
