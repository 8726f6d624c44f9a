import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useCamera } from '@/hooks/cameras/useCameras';
import { useRouteId } from '@/hooks/useRouteId';

import { CameraPlayer } from './CameraPlayer';

export function CameraScreen() {
  const { t } = useTranslation();
  const query = useCamera(useRouteId());
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <QueryScreen
        title={t('cameras.camera')}
        query={query}
        skeleton={<SkeletonBlock className="mt-40 h-52" />}
      >
        {(camera) => <CameraPlayer camera={camera} refetchCamera={query.refetch} />}
      </QueryScreen>
    </ThemeScope>
  );
}
