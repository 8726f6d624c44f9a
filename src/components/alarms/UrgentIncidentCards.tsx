import { isEmergency, useOpenIncidents } from '@/hooks/alarms/useIncidents';

import { DisconnectedNotice } from './DisconnectedNotice';
import { IncidentCard } from './IncidentCard';

/** For a guard: the unresolved panics and alarms, as siblings for a parent with a gap. */
export function UrgentIncidentCards() {
  const incidents = useOpenIncidents().data?.items.filter(isEmergency);
  return (
    <>
      <DisconnectedNotice />
      {incidents?.map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
    </>
  );
}
