import { useTranslation } from 'react-i18next';

import { useShareExport } from '@/hooks/files/useShareExport';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearchTerm } from '@/hooks/useSearchTerm';
import { listPassEntries } from '@/http/generated/api';

// Each search is audited, so it waits until the manager has finished typing.
const SEARCH_DELAY_MS = 900;

export interface Period {
  from?: string;
  to?: string;
}

/** The managers' search of the entry log, and the export of its results. */
export function useEntrySearch(searchText: string, period: Period) {
  const { t } = useTranslation();
  const filter = { search: useSearchTerm(searchText, SEARCH_DELAY_MS), ...period };
  const query = usePagedQuery({
    queryKey: ['passEntries', 'search', filter],
    fetchPage: (page) => listPassEntries({ ...page, ...filter }),
    isSearch: true,
  });
  const { mutate, isPending } = useShareExport();

  function exportEntries(): void {
    const params = { ...period, search: searchText.trim() };
    mutate({ path: '/pass-entries/export', params, name: t('gate.log.title'), format: 'xlsx' });
  }

  return { query, exportEntries, isExporting: isPending };
}
