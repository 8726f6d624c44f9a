import { useQuery } from '@tanstack/react-query';

import { getTown } from '@/http/generated/api';
import { PERSISTED } from '@/http/queryClient';

/** The town's name and phones. Persisted, so that the guard desk can be called offline. */
export function useTown() {
  return useQuery({ queryKey: ['town'], queryFn: () => getTown(), meta: PERSISTED });
}

/** Never cached: the form reads its default values once, and would save outdated ones back. */
export function useEditableTown() {
  return useQuery({ queryKey: ['town', 'editable'], queryFn: () => getTown(), gcTime: 0 });
}
