import { useGuardWatcher } from '@/hooks/alarms/useGuardWatcher';

import { IncidentOverlay } from './IncidentOverlay';

/** Mounted once for a guard. It covers any screen while a panic or alarm is unanswered. */
export function GuardWatcher() {
  const { incidents, silenceIncidents } = useGuardWatcher();
  return (
    incidents.length > 0 && <IncidentOverlay incidents={incidents} onSilence={silenceIncidents} />
  );
}
