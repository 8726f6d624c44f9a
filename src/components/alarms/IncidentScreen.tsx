import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useFreshness } from '@/hooks/alarms/useFreshness';
import { canReportFalseAlarm, useIncident } from '@/hooks/alarms/useIncidents';
import { useRouteId } from '@/hooks/useRouteId';
import { useUser } from '@/hooks/useSession';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';

import { DuressNotice } from './DuressNotice';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import { FalseAlarmButton } from './FalseAlarmButton';
import { GuardActionButton } from './GuardActionButton';
import { IncidentHeading } from './IncidentHeading';
import { IncidentTimeline } from './IncidentTimeline';

export function IncidentScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useIncident(useRouteId());
  const isOutdated = useFreshness(query) === 'outdated';
  const title = t('alarms.incident.title');

  function renderActions(incident: SecurityEventResponse) {
    if (user.role === 'guard') {
      return (
        <View className="flex-row">
          <GuardActionButton incident={incident} />
        </View>
      );
    }
    return !!user.houseId && <EmergencyCallButtons />;
  }

  return (
    <QueryScreen title={title} query={query}>
      {(incident) => (
        <StackScreen title={title} footer={!incident.resolved && renderActions(incident)}>
          <ScrollContent onRefresh={query.refetch}>
            {isOutdated && !incident.resolved && (
              <Notice icon={CloudAlert} tone="danger" message={t('alarms.outdated')} />
            )}
            <IncidentHeading incident={incident} />
            <DuressNotice incident={incident} />
            {!!user.houseId && canReportFalseAlarm(incident) && (
              <FalseAlarmButton incidentId={incident.id} />
            )}
            {!!incident.resolutionNote && (
              <>
                <SectionLabel label={t('alarms.incident.note')} />
                <Card>
                  <Text selectable>{incident.resolutionNote}</Text>
                </Card>
              </>
            )}
            <RowGroup label={t('alarms.incident.contacts')}>
              {incident.contacts.map(({ name, phone }, index) => (
                <Row
                  key={index}
                  icon={Phone}
                  title={name}
                  meta={phone}
                  onPress={() => callPhone(phone)}
                />
              ))}
            </RowGroup>
            <IncidentTimeline incident={incident} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
