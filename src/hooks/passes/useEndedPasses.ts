import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { PassResponse } from '@/http/generated/api.schemas';
import { PERSISTED, queryClient } from '@/http/queryClient';

// This query is only written locally, so a stale response cannot reactivate an ended pass.
const ENDED_PASSES_QUERY = queryOptions<PassResponse[]>({
  queryKey: ['passes', 'endedOnDevice'],
  queryFn: skipToken,
  meta: PERSISTED,
});

/** The passes that this phone recorded as used or the server rejected, each until its `validTo`. */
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
