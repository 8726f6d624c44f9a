import { MAX_PAGE_SIZE } from '@/constants/limits';
import { buildSchedule, type WorkEntry } from '@/domain/work/schedule';
import { useOrders } from '@/hooks/serviceOrders/useOrders';
import { useRequests } from '@/hooks/serviceRequests/useRequests';
import { useNow } from '@/hooks/useNow';
import type { PagedQuery } from '@/hooks/usePagedQuery';

/** The technician's open work. Both lists are stored, so that each entry opens offline. */
export function useSchedule(): PagedQuery<WorkEntry> {
  const requests = useRequests({ isOpen: true, limit: MAX_PAGE_SIZE });
  const orders = useOrders('assigned');
  const now = useNow();
  return {
    data: requests.data && orders.data && buildSchedule(requests.data, orders.data, now),
    error: requests.error ?? orders.error,
    refetch: () => Promise.all([requests.refetch(), orders.refetch()]),
    fetchMore: () => {
      requests.fetchMore?.();
      orders.fetchMore?.();
    },
  };
}
