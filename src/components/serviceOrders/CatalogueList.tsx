import { router } from 'expo-router';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useCatalogue } from '@/hooks/serviceOrders/useCatalogue';
import { useIsManager } from '@/hooks/useSession';
import { invalidateResources } from '@/http/queryClient';

import { ServiceRow } from './ServiceRow';

/** A row opens the order form for a household, and the editor for a manager. */
export function CatalogueList({ header }: { header?: ReactNode }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const catalogue = useCatalogue();
  return (
    <PagedList
      query={catalogue}
      header={header}
      getSectionLabel={(item) => item.category}
      onRefresh={() => invalidateResources(['serviceItems', 'home'])}
      renderItem={(item) => (
        <ServiceRow
          service={item}
          onPress={() =>
            router.push(isManager ? `/catalogue/${item.id}` : `/catalogue/${item.id}/order`)
          }
        />
      )}
      empty={
        <EmptyState
          icon={ConciergeBell}
          title={t('serviceOrders.catalogue.emptyTitle')}
          message={t(`serviceOrders.catalogue.emptyMessage.${isManager ? 'manager' : 'household'}`)}
          action={
            isManager && {
              label: t('serviceOrders.catalogue.add'),
              icon: Plus,
              requiresNetwork: true,
              onPress: () => router.push('/catalogue/new'),
            }
          }
        />
      }
    />
  );
}
