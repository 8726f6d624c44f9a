import { router } from 'expo-router';
import Cctv from 'lucide-react-native/icons/cctv';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TileRow } from '@/components/ui/content/TileRow';
import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { GRID_COLUMN_COUNT, useCameraRows } from '@/hooks/cameras/useCameras';
import { useIsManager } from '@/hooks/useSession';

import { CameraGridSkeleton } from './CameraGridSkeleton';
import { CameraTile } from './CameraTile';

export function CameraGrid() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const query = useCameraRows();
  return (
    <PagedList
      query={query}
      layout="cards"
      getSectionLabel={({ zone }) => t(`cameras.zones.${zone}`)}
      renderItem={({ cameras }) => (
        <TileRow>
          {cameras.map((camera) => (
            <View key={camera.id} className="flex-1">
              <CameraTile camera={camera} />
            </View>
          ))}
          {cameras.length < GRID_COLUMN_COUNT && <View className="flex-1" />}
        </TileRow>
      )}
      skeleton={<CameraGridSkeleton />}
      empty={
        <EmptyState
          icon={Cctv}
          title={t('cameras.empty.title')}
          message={t('cameras.empty.message')}
          action={
            isManager && {
              label: t('cameras.add'),
              icon: Plus,
              requiresNetwork: true,
              onPress: () => router.push('/cameras/new'),
            }
          }
        />
      }
    />
  );
}
