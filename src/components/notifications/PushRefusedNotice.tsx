import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/ui/states/Notice';
import { useIsPushRefused } from '@/hooks/notifications/useNotifications';

export function PushRefusedNotice() {
  const { t } = useTranslation();
  if (!useIsPushRefused()) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      title={t('notifications.refused.title')}
      message={t('notifications.refused.message')}
      onPress={() => void Linking.openSettings()}
    />
  );
}
