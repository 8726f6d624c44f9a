import { getEventExpiry } from '@/domain/events/eventStatus';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getBillTotals, getDispatchSummary, getHome } from '@/http/generated/api';
import { PERSISTED } from '@/http/queryClient';

export function useHome() {
  return useScreenQuery({
    queryKey: ['home', 'summary'],
    queryFn: () => getHome(),
    meta: PERSISTED,
    listExpiries: ({ nextEvent }) => (nextEvent ? [getEventExpiry(nextEvent)] : []),
  });
}

export function useDispatchSummary() {
  return useScreenQuery({
    queryKey: ['dispatch', 'summary'],
    queryFn: () => getDispatchSummary(),
    meta: PERSISTED,
  });
}

export function useCollection() {
  return useScreenQuery({
    queryKey: ['bills', 'collection'],
    queryFn: () => getBillTotals(),
    meta: PERSISTED,
  });
}
