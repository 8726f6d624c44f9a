import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { deleteSiaAccount, getSiaAccount, issueSiaKey } from '@/http/generated/api';

const WAITING_POLL_INTERVAL_MS = 3000;

export function useSiaAccount(houseId: string, isPolledWhileWaiting = false) {
  return useScreenQuery({
    queryKey: ['houses', 'siaAccount', houseId],
    queryFn: () => getSiaAccount(houseId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isPolledWhileWaiting && state.data?.status === 'waiting' && WAITING_POLL_INTERVAL_MS,
  });
}

/** The key is only in this mutation's `data`, so it is never stored on the phone. */
export function useIssueSiaKey(houseId: string) {
  return useApiMutation({
    mutationFn: () => issueSiaKey(houseId),
    invalidates: ['houses', 'audit'],
  });
}

export function useDeleteSiaAccount(houseId: string) {
  return useApiMutation({
    mutationFn: () => deleteSiaAccount(houseId),
    invalidates: ['houses', 'audit'],
  });
}
