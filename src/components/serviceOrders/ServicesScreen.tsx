import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useIsManager } from '@/hooks/useSession';

import { CatalogueList } from './CatalogueList';
import { ReferenceLinks } from './ReferenceLinks';
import { ServiceTiles } from './ServiceTiles';

export function ServicesScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <TabScreen
      title={t('common.tabs.services')}
      action={
        isManager && (
          <IconButton
            icon={Pencil}
            label={t('serviceOrders.catalogue.edit')}
            onPress={() => router.push('/catalogue')}
          />
        )
      }
    >
      <CatalogueList
        header={
          <>
            <ServiceTiles />
            <ReferenceLinks />
          </>
        }
      />
    </TabScreen>
  );
}
