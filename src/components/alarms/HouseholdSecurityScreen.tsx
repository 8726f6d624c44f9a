import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useFreshness } from '@/hooks/alarms/useFreshness';
import { useActiveIncident } from '@/hooks/alarms/useIncidents';

import { ActiveIncidentBanner } from './ActiveIncidentBanner';
import { AlarmCard } from './AlarmCard';
import { PanicButton } from './PanicButton';
import { SecurityHistory } from './SecurityHistory';
import { SecurityTiles } from './SecurityTiles';

export function HouseholdSecurityScreen() {
  const { t } = useTranslation();
  const incidentQuery = useActiveIncident();
  const isOutdated = useFreshness(incidentQuery) !== 'live';
  return (
    <TabScreen title={t('common.tabs.security')} offlineMessage={t('alarms.offline')}>
      <SecurityHistory>
        <ActiveIncidentBanner incident={incidentQuery.data} isOutdated={isOutdated} />
        <AlarmCard />
        <PanicButton />
        <SecurityTiles />
      </SecurityHistory>
    </TabScreen>
  );
}
