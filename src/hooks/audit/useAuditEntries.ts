import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listAuditEntries } from '@/http/generated/api';

/** Without either id, it selects the whole town's log. */
export interface AuditFilter {
  houseId?: string;
  recordId?: string;
}

export function useAuditEntries(filter: AuditFilter) {
  return usePagedQuery({
    queryKey: ['audit', 'list', filter],
    fetchPage: (page) => listAuditEntries({ ...page, ...filter }),
  });
}
