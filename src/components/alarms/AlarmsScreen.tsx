import { useTranslation } from 'react-i18next';

import { PushNotice } from '@/components/notifications/PushNotice';
import { SirenTestRow } from '@/components/notifications/SirenTestRow';
import { TabScreen } from '@/components/ui/screens/TabScreen';

import { ConnectionBadge } from './ConnectionBadge';
import { OpenIncidents } from './OpenIncidents';
import { SecurityHistory } from './SecurityHistory';

export function AlarmsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.alarms')} action={<ConnectionBadge />}>
      <PushNotice className="px-4 pb-3" />
      <SecurityHistory>
        <OpenIncidents />
        <SirenTestRow />
      </SecurityHistory>
    </TabScreen>
  );
}
