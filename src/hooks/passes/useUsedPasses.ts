import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { PassResponse } from '@/http/generated/api.schemas';
import { PERSISTED, queryClient } from '@/http/queryClient';

// Never fetched, so that no stale copy of the server's list can make a used pass valid again.
const USED_PASSES_QUERY = queryOptions<PassResponse[]>({
  queryKey: ['passes', 'usedOnDevice'],
  queryFn: skipToken,
  meta: PERSISTED,
});

/** The one-time passes that this phone has admitted. Each is kept until its `validTo`. */
export function useUsedPasses(): PassResponse[] | undefined {
  return useQuery(USED_PASSES_QUERY).data;
}

export function recordUsedPass(pass: PassResponse, usedAt: string): void {
  queryClient.setQueryData(USED_PASSES_QUERY.queryKey, (usedPasses = []) => [
    { ...pass, status: 'used' as const, usedAt },
    ...usedPasses.filter(
      ({ id, validTo }) => id !== pass.id && (!validTo || Date.parse(validTo) > Date.now()),
    ),
  ]);
}
