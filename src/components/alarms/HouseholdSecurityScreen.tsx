import { useTranslation } from 'react-i18next';

import { WaitingVisitors } from '@/components/entryRequests/WaitingVisitors';
import { TabScreen } from '@/components/ui/screens/TabScreen';

import { AlarmCard } from './AlarmCard';
import { PanicButton } from './PanicButton';
import { PolledIncidentBanner } from './PolledIncidentBanner';
import { SecurityHistory } from './SecurityHistory';
import { SecurityTiles } from './SecurityTiles';

export function HouseholdSecurityScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.security')} offlineMessage={t('alarms.offline')}>
      <SecurityHistory>
        <PolledIncidentBanner />
        <AlarmCard />
        <PanicButton />
        <WaitingVisitors />
        <SecurityTiles />
      </SecurityHistory>
    </TabScreen>
  );
}
