import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { useFreshness } from '@/hooks/alarms/useFreshness';
import { useOpenIncidents } from '@/hooks/alarms/useIncidents';
import { useIsManager } from '@/hooks/useSession';

export function DisconnectedNotice() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  if (useFreshness(useOpenIncidents()) !== 'outdated') {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      tone="danger"
      title={t('alarms.connection.warningTitle')}
      message={t(isManager ? 'alarms.outdated' : 'alarms.connection.warningMessage')}
    />
  );
}
