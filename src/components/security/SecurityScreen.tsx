import { useTranslation } from 'react-i18next';

import { ConnectionBadge } from '@/components/alarms/ConnectionBadge';
import { OpenIncidents } from '@/components/alarms/OpenIncidents';
import { SecurityHistory } from '@/components/alarms/SecurityHistory';
import { SecurityTiles } from '@/components/alarms/SecurityTiles';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useIsManager } from '@/hooks/useSession';

import { HouseholdSecurityScreen } from './HouseholdSecurityScreen';

export function SecurityScreen() {
  const { t } = useTranslation();
  if (!useIsManager()) {
    return <HouseholdSecurityScreen />;
  }
  return (
    <TabScreen title={t('common.tabs.security')} action={<ConnectionBadge />}>
      <SecurityHistory>
        <OpenIncidents />
        <SecurityTiles />
      </SecurityHistory>
    </TabScreen>
  );
}
