import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSearchTerm } from '@/hooks/useSearchTerm';
import { useIsManager } from '@/hooks/useSession';
import type { ListRequestsParams, RequestCategory } from '@/http/generated/api.schemas';

const FILTER_PARAMS = {
  all: {},
  open: { isOpen: true },
  late: { isLate: true },
  new: { status: 'new' },
  unanswered: { isLongUnanswered: true },
  mine: { isOpen: true, assignment: 'mine' },
  unassigned: { isOpen: true, assignment: 'unassigned' },
  waiting: { status: 'waiting_resident' },
  resolved: { status: 'resolved' },
  closed: { status: 'closed' },
} satisfies Record<string, ListRequestsParams>;

type RequestFilter = keyof typeof FILTER_PARAMS;

const HOUSEHOLD_FILTERS: RequestFilter[] = ['all', 'open', 'resolved', 'closed'];
const MANAGER_FILTERS: RequestFilter[] = [
  'open',
  'late',
  'new',
  'unanswered',
  'mine',
  'unassigned',
  'waiting',
  'resolved',
  'closed',
  'all',
];

/** The list's filters, starting from the route's `filter` and `houseId`. */
export function useRequestFilter() {
  const { houseId, filter: routeFilter } = useLocalSearchParams<{
    houseId?: string;
    filter?: string;
  }>();
  const isTownQueue = useIsManager() && !houseId;
  const filters = isTownQueue ? MANAGER_FILTERS : HOUSEHOLD_FILTERS;
  const defaultFilter = isTownQueue ? 'open' : 'all';
  const [filter, setFilter] = useState<RequestFilter>(
    filters.find((candidate) => candidate === routeFilter) ?? defaultFilter,
  );
  const [category, setCategory] = useState<RequestCategory>();
  const [searchText, setSearchText] = useState('');
  const search = useSearchTerm(searchText) || undefined;

  return {
    filters,
    filter,
    setFilter,
    category,
    setCategory,
    searchText,
    setSearchText,
    isFiltered: filter !== defaultFilter || !!category || !!search,
    params: { ...FILTER_PARAMS[filter], category, houseId, search },
  };
}
