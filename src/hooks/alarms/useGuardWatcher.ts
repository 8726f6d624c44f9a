import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { i18n } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

import { useFreshness } from './useFreshness';
import { isEmergency, useOpenIncidents } from './useIncidents';

/** Keeps the screen awake, and sounds the siren while an emergency is unanswered and unsilenced. */
export function useGuardWatcher() {
  const { deviceControl } = useServices();
  const query = useOpenIncidents();
  const isDisconnected = useFreshness(query) === 'outdated';
  const [silencedIds, setSilencedIds] = useState<string[]>([]);
  const incidents = (query.data?.items ?? []).filter(
    (incident) =>
      isEmergency(incident) && incident.status === 'open' && !silencedIds.includes(incident.id),
  );
  const hasIncidents = incidents.length > 0;

  useEffect(() => deviceControl.keepScreenAwake(), [deviceControl]);
  useEffect(
    () => (hasIncidents ? deviceControl.startSiren() : undefined),
    [deviceControl, hasIncidents],
  );
  useEffect(() => {
    if (isDisconnected) {
      showToast(i18n.t('alarms.connection.warningTitle'), 'error');
    }
  }, [isDisconnected]);

  return {
    incidents,
    silenceIncidents: () => setSilencedIds([...silencedIds, ...incidents.map(({ id }) => id)]),
  };
}
