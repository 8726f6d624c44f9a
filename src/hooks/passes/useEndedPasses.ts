import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { PassResponse } from '@/http/generated/api.schemas';
import { PERSISTED, queryClient } from '@/http/queryClient';

// Never fetched, so that no stale copy of the server's list can make an ended pass valid again.
const ENDED_PASSES_QUERY = queryOptions<PassResponse[]>({
  queryKey: ['passes', 'endedOnDevice'],
  queryFn: skipToken,
  meta: PERSISTED,
});

/** The passes that this phone has used up or had refused. Each is kept until its `validTo`. */
export function useEndedPasses(): PassResponse[] | undefined {
  return useQuery(ENDED_PASSES_QUERY).data;
}

export function storeEndedPass(pass: PassResponse): void {
  queryClient.setQueryData(ENDED_PASSES_QUERY.queryKey, (endedPasses = []) => [
    pass,
    ...endedPasses.filter(
      ({ id, validTo }) => id !== pass.id && (!validTo || Date.parse(validTo) > Date.now()),
    ),
  ]);
}
