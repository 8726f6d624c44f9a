import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useCamera } from '@/hooks/cameras/useCameras';
import { useRouteId } from '@/hooks/useRouteId';

import { CameraFormScreen } from './CameraFormScreen';

export function EditCameraScreen() {
  const { t } = useTranslation();
  const query = useCamera(useRouteId());
  return (
    <QueryScreen title={t('cameras.edit')} query={query}>
      {(camera) => <CameraFormScreen camera={camera} />}
    </QueryScreen>
  );
}
