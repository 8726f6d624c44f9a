import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnsentPanic } from '@/hooks/alarms/usePanic';
import type { ActiveIncidentResponse } from '@/http/generated/api.schemas';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { FalseAlarmButton } from './FalseAlarmButton';
import { IncidentProgressCard } from './IncidentProgressCard';
import { UnsentPanicCard } from './UnsentPanicCard';

interface ActiveIncidentBannerProps {
  incident: ActiveIncidentResponse | null | undefined;
  /** Set it for a polled `incident`. The default is outdated while HTTP or the socket is down. */
  isOutdated?: boolean;
}

/** The household's queued panic, or else `incident`. It renders nothing without either. */
export function ActiveIncidentBanner({ incident, isOutdated }: ActiveIncidentBannerProps) {
  const { t } = useTranslation();
  const unsentPanic = useUnsentPanic();
  const isDisconnected = useConnectionStore(
    (state) => !state.isServerReachable || state.isSocketInterrupted,
  );

  if (unsentPanic) {
    return <UnsentPanicCard panic={unsentPanic} />;
  }
  if (!incident || incident.status === 'resolved') {
    return null;
  }
  const falseAlarmNote = incident.falseAlarmAt ? t('alarms.falseAlarm.staysOpen') : undefined;
  return (
    <IncidentProgressCard
      type={incident.type}
      kind={incident.kind}
      zone={incident.zone}
      companyStatus={incident.companyStatus}
      at={incident.at}
      step={incident.status}
      note={(isOutdated ?? isDisconnected) ? t('alarms.outdated') : falseAlarmNote}
      onPress={() => router.push(`/incidents/${incident.id}`)}
    >
      {!incident.falseAlarmAt && <FalseAlarmButton incidentId={incident.id} />}
    </IncidentProgressCard>
  );
}
