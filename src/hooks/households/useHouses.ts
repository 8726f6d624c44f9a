import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getHouse, listHouses } from '@/http/generated/api';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';
import { getInitialItemOptions } from '@/http/queryClient';

export function useHouses(searchText: string, hasOwner?: boolean) {
  const search = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['houses', 'list', { search, hasOwner }],
    fetchPage: (page) => listHouses({ ...page, search, hasOwner }),
    isSearch: true,
  });
}

/** Loads nothing while `houseId` is empty. */
export function useHouse(houseId: string) {
  return useQuery({
    queryKey: ['houses', 'detail', houseId],
    queryFn: () => getHouse(houseId),
    enabled: !!houseId,
    ...getInitialItemOptions<HouseDetailResponse>('houses', houseId),
  });
}
