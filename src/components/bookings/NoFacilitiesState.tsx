import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/states/EmptyState';
import { useIsManager } from '@/hooks/useSession';

export function NoFacilitiesState() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <EmptyState
      icon={LandPlot}
      title={t('bookings.noFacilities.title')}
      message={t(isManager ? 'bookings.facilities.emptyMessage' : 'bookings.noFacilities.message')}
      action={
        isManager && {
          label: t('bookings.facilities.create'),
          icon: Plus,
          requiresNetwork: true,
          onPress: () => router.push('/facilities/new'),
        }
      }
    />
  );
}
