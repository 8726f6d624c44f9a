import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useIsManager } from '@/hooks/useSession';

import { CatalogueList } from './CatalogueList';

export function CatalogueScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <StackScreen
      title={t('serviceOrders.catalogue.title')}
      action={
        isManager && (
          <IconButton
            icon={Plus}
            label={t('serviceOrders.catalogue.new')}
            requiresNetwork
            onPress={() => router.push('/catalogue/new')}
          />
        )
      }
    >
      <CatalogueList />
    </StackScreen>
  );
}
