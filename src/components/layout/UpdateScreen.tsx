import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';

import { openAppStore } from '@/services/appStore';

import { FallbackScreen } from './FallbackScreen';

export function UpdateScreen() {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      icon={CircleArrowUp}
      tone="info"
      title={t('common.update.title')}
      message={t('common.update.message')}
      action={{ label: t('common.update.action'), onPress: openAppStore }}
    />
  );
}
