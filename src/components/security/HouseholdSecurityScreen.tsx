import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';

import { AlarmCard } from '@/components/alarms/AlarmCard';
import { PanicButton } from '@/components/alarms/PanicButton';
import { PolledIncidentBanner } from '@/components/alarms/PolledIncidentBanner';
import { SecurityHistory } from '@/components/alarms/SecurityHistory';
import { SecurityTiles } from '@/components/alarms/SecurityTiles';
import { WaitingVisitors } from '@/components/entryRequests/WaitingVisitors';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useAlarmState } from '@/hooks/alarms/useAlarm';

export function HouseholdSecurityScreen() {
  const { t } = useTranslation();
  const hasHub = useAlarmState().data?.hasHub !== false;
  return (
    <TabScreen title={t('common.tabs.security')} offlineMessage={t('alarms.offline')}>
      <SecurityHistory>
        <PolledIncidentBanner />
        {hasHub && <AlarmCard />}
        <PanicButton />
        <WaitingVisitors />
        <SecurityTiles />
        {!hasHub && (
          <Notice
            icon={ShieldOff}
            title={t('alarms.hub.missing')}
            message={t('alarms.hub.missingNote')}
          />
        )}
      </SecurityHistory>
    </TabScreen>
  );
}
