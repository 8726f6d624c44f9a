import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useIsManager } from '@/hooks/useSession';

import { ConnectionBadge } from './ConnectionBadge';
import { HouseholdSecurityScreen } from './HouseholdSecurityScreen';
import { OpenIncidents } from './OpenIncidents';
import { SecurityHistory } from './SecurityHistory';
import { SecurityTiles } from './SecurityTiles';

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
