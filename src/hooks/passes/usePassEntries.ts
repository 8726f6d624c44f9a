import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listPassEntries } from '@/http/generated/api';
import type { ListPassEntriesParams } from '@/http/generated/api.schemas';

export function usePassEntries(filter: Pick<ListPassEntriesParams, 'passId' | 'isFlagged'> = {}) {
  return usePagedQuery({
    queryKey: ['passEntries', 'list', filter],
    fetchPage: (page) => listPassEntries({ ...page, ...filter }),
    isPersisted: !filter.passId,
  });
}
