import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/screens/TabScreen';

import { CameraGrid } from './CameraGrid';

export function SurveillanceScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('cameras.title')}>
      <CameraGrid />
    </TabScreen>
  );
}
