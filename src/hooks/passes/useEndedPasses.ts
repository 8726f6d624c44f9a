import { useQuery } from '@tanstack/react-query';

import type { PassResponse } from '@/http/generated/api.schemas';
import { ENDED_PASSES_QUERY } from '@/services/gateLists';

/** The passes that this phone recorded as used or the server rejected, each until its `validTo`. */
export function useEndedPasses(): PassResponse[] | undefined {
  return useQuery(ENDED_PASSES_QUERY).data;
}
