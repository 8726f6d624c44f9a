import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/screens/TabScreen';

import { ConnectionBadge } from './ConnectionBadge';
import { OpenIncidents } from './OpenIncidents';
import { SecurityHistory } from './SecurityHistory';

export function AlarmsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.alarms')} action={<ConnectionBadge />}>
      <SecurityHistory>
        <OpenIncidents />
      </SecurityHistory>
    </TabScreen>
  );
}
