import { SilentErrorBoundary } from '@/components/ui/states/SilentErrorBoundary';
import { useGuardWatcher } from '@/hooks/alarms/useGuardWatcher';

import { IncidentBar } from './IncidentBar';
import { IncidentOverlay } from './IncidentOverlay';

/** Mounted once for a guard. It covers any screen while a panic or alarm is unacknowledged. */
export function GuardWatcher() {
  const { incidents, isMinimized, restoreOverlay, silenceIncidents, silenceOpenedIncident } =
    useGuardWatcher();
  if (incidents.length === 0) {
    return null;
  }
  return (
    <SilentErrorBoundary>
      {isMinimized ? (
        <IncidentBar incidents={incidents} onPress={restoreOverlay} />
      ) : (
        <IncidentOverlay
          incidents={incidents}
          onOpen={silenceOpenedIncident}
          onSilence={silenceIncidents}
        />
      )}
    </SilentErrorBoundary>
  );
}
