import { queryOptions } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getTown } from '@/http/generated/api';
import { PERSISTED } from '@/http/queryClient';

/** The town's name and phones. Persisted, so that the guard desk can be called offline. */
export const TOWN_QUERY = queryOptions({
  queryKey: ['town'],
  queryFn: () => getTown(),
  meta: PERSISTED,
});

export function useTown() {
  return useScreenQuery(TOWN_QUERY);
}

/** Not cached, because the form reads its default values only on mount. */
export function useEditableTown() {
  return useScreenQuery({ queryKey: ['town', 'editable'], queryFn: () => getTown(), gcTime: 0 });
}
