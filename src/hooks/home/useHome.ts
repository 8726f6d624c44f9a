import { useQuery } from '@tanstack/react-query';

import { getHome } from '@/http/generated/api';
import { PERSISTED } from '@/http/queryClient';

export function useHome() {
  return useQuery({ queryKey: ['home', 'summary'], queryFn: () => getHome(), meta: PERSISTED });
}
