import { useOpenIncidents } from '@/hooks/alarms/useIncidents';

import { DisconnectedNotice } from './DisconnectedNotice';
import { IncidentCard } from './IncidentCard';

/** For a guard: the unresolved incidents except offline hubs, as siblings for a parent with a gap. */
export function UrgentIncidentCards() {
  const incidents = useOpenIncidents().data?.items;
  return (
    <>
      <DisconnectedNotice />
      {incidents?.map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
    </>
  );
}
