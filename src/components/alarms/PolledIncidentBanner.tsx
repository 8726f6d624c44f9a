import { useFreshness } from '@/hooks/alarms/useFreshness';
import { useActiveIncident } from '@/hooks/alarms/useIncidents';

import { ActiveIncidentBanner } from './ActiveIncidentBanner';

export function PolledIncidentBanner() {
  const query = useActiveIncident();
  const isOutdated = useFreshness(query) !== 'live';
  return <ActiveIncidentBanner incident={query.data} isOutdated={isOutdated} />;
}
