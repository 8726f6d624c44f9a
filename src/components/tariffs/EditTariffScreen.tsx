import { useRouteId } from '@/hooks/useRouteId';

import { StoredTariffForm } from './StoredTariffForm';

export function EditTariffScreen() {
  return <StoredTariffForm tariffId={useRouteId()} isEdit />;
}
