import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useIsSelectedMembership } from '@/hooks/useSession';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

import { useFreshness } from './useFreshness';
import { isEmergency, isUnanswered, useOpenIncidents } from './useIncidents';

/** A repeated press changes the key, so a silenced panic sounds again. */
function getAlertKey({ id, repeatedAt }: SecurityEventResponse): string {
  return `${id}:${repeatedAt}`;
}

/**
 * Sounds the siren while an emergency is unacknowledged and not silenced. While the guard's
 * membership is the selected one, it also keeps the screen awake and warns of a lost connection.
 */
export function useGuardWatcher() {
  const { deviceControl } = useServices();
  const pathname = usePathname();
  const query = useOpenIncidents();
  const isSelected = useIsSelectedMembership();
  const isDisconnected = useFreshness(query) === 'outdated' && isSelected;
  const [silencedKeys, setSilencedKeys] = useState<string[]>([]);
  const [opened, setOpened] = useState<{ incidentId: string; alertKeys: string[] }>();
  // A guard who lives in the town may have pressed Panic and be hiding. Their phone makes no sound,
  // and no overlay covers their house's screens.
  const isPhoneSilenced = !!query.data?.isSilenced;
  const openIncidents = isPhoneSilenced && !isSelected ? [] : (query.data?.items ?? []);
  const incidents = openIncidents.filter(
    (incident) =>
      isEmergency(incident) &&
      isUnanswered(incident) &&
      !silencedKeys.includes(getAlertKey(incident)),
  );
  const alertKeys = incidents.map(getAlertKey);
  const isSirenOn = incidents.length > 0 && !isPhoneSilenced;

  useEffect(
    () => (isSelected ? deviceControl.keepScreenAwake() : undefined),
    [deviceControl, isSelected],
  );
  useEffect(() => (isSirenOn ? deviceControl.startSiren() : undefined), [deviceControl, isSirenOn]);
  useEffect(() => {
    if (isDisconnected) {
      showToast(i18n.t('alarms.connection.warningTitle'), 'error');
    }
  }, [isDisconnected]);

  return {
    incidents,
    /** True while the guard reads the incident that they opened, until a new alert arrives. */
    isMinimized:
      !!opened &&
      pathname === `/incidents/${opened.incidentId}` &&
      alertKeys.every((key) => opened.alertKeys.includes(key)),
    restoreOverlay: () => setOpened(undefined),
    silenceIncidents: () => setSilencedKeys([...silencedKeys, ...alertKeys]),
    silenceOpenedIncident(incident: SecurityEventResponse) {
      setSilencedKeys([...silencedKeys, getAlertKey(incident)]);
      setOpened({ incidentId: incident.id, alertKeys });
    },
  };
}
