import { useTranslation } from 'react-i18next';

import { PushNotice } from '@/components/notifications/PushNotice';
import { TabScreen } from '@/components/ui/screens/TabScreen';

import { CameraGrid } from './CameraGrid';

export function SurveillanceScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('cameras.title')}>
      <PushNotice className="px-4 pb-3" />
      <CameraGrid />
    </TabScreen>
  );
}
