import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listVisitorsInside, type Visitor } from '@/domain/passes/gateRecords';
import { GATE_HOUSES_QUERY } from '@/hooks/passes/useGateHouses';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useSession';
import { ENDED_PASSES_QUERY, REGISTERED_CARS, VISITORS_INSIDE } from '@/services/gateLists';
import { getSyncedQueryOptions } from '@/services/listSync';

import { HANDOVER_NOTES_QUERY } from './useHandover';

const CARS_QUERY = getSyncedQueryOptions(REGISTERED_CARS);
const VISITORS_QUERY = getSyncedQueryOptions(VISITORS_INSIDE);

export function useRegisteredCars() {
  return useScreenQuery(CARS_QUERY);
}

/** Who is inside, longest first, including what this phone has not sent yet. */
export function useVisitors(): PagedQuery<Visitor> {
  const { data: entries, error, refetch } = useScreenQuery(VISITORS_QUERY);
  const queued = useQueueItems('gateRecord');
  const data = useMemo(() => {
    const visitors = listVisitorsInside(entries ?? [], queued);
    return entries || visitors.length > 0 ? visitors : undefined;
  }, [entries, queued]);
  return { data, error, refetch };
}

/** Keeps what the gate needs offline on a guard's phone, whichever screen is open. */
export function useGateCopies(): void {
  const options = { enabled: useUser().role === 'guard', notifyOnChangeProps: [] };
  useQuery({ ...CARS_QUERY, ...options });
  useQuery({ ...VISITORS_QUERY, ...options });
  useQuery({ ...GATE_HOUSES_QUERY, ...options });
  useQuery({ ...HANDOVER_NOTES_QUERY, ...options });
  useQuery({ ...ENDED_PASSES_QUERY, notifyOnChangeProps: [] });
}
