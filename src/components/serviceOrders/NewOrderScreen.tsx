import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useServiceItem } from '@/hooks/serviceOrders/useCatalogue';
import { useRouteId } from '@/hooks/useRouteId';

import { OrderForm } from './OrderForm';

export function NewOrderScreen() {
  const { t } = useTranslation();
  const query = useServiceItem(useRouteId());
  return (
    <QueryScreen
      title={t('serviceOrders.form.title')}
      query={query}
      skeleton={
        <>
          <RowsSkeleton rowCount={1} />
          <SkeletonBlock className="mt-6 h-14 rounded-xl" />
          <SkeletonBlock className="mt-6 h-32 rounded-xl" />
        </>
      }
    >
      {(service) => <OrderForm service={service} />}
    </QueryScreen>
  );
}
