import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { usePushStatus } from '@/hooks/notifications/usePushStatus';

/** Tells a manager which guards an alarm would not wake. */
export function UnreachableGuardsNotice() {
  const { t } = useTranslation();
  const status = usePushStatus().data;
  // Without a gateway no phone is reached, which PushNotice says.
  if (!status?.hasGateway || status.unreachableGuardNames.length === 0) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      title={t('notifications.unreachableGuards.title', {
        names: status.unreachableGuardNames.join(', '),
      })}
      message={t('notifications.unreachableGuards.message')}
    />
  );
}
