import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useServiceItem } from '@/hooks/serviceOrders/useCatalogue';
import { useRouteId } from '@/hooks/useRouteId';

import { ServiceFormScreen } from './ServiceFormScreen';

export function EditServiceScreen() {
  const { t } = useTranslation();
  const query = useServiceItem(useRouteId());
  return (
    <QueryScreen title={t('serviceOrders.catalogue.service')} query={query}>
      {(service) => <ServiceFormScreen service={service} />}
    </QueryScreen>
  );
}
