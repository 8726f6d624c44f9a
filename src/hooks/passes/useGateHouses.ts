import { queryOptions } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listHouses } from '@/http/generated/api';
import { fetchAllItems } from '@/http/pagination';
import { PERSISTED } from '@/http/queryClient';

export interface GateHouse {
  id: string;
  houseNumber: string;
}

export const GATE_HOUSES_QUERY = queryOptions({
  queryKey: ['houses', 'gate'],
  queryFn: async (): Promise<GateHouse[]> => {
    const houses = await fetchAllItems((page) => listHouses(page));
    return houses.map(({ id, address }) => ({ id, houseNumber: address }));
  },
  // A change arrives as a socket event.
  staleTime: Infinity,
  meta: PERSISTED,
});

/** Every house of the town, so that the guard can search them offline. */
export function useGateHouses() {
  return useScreenQuery(GATE_HOUSES_QUERY);
}
