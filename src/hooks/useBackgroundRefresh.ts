import { useEffect, useRef } from 'react';

import { canOpenScreen } from '@/domain/accounts/screenAccess';
import type { Role } from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { scheduleRefresh } from '@/services/freshness';

import { BILL_OVERVIEW_QUERY, HOUSEHOLD_BILLS_QUERY } from './bills/useBills';
import { CONTACTS_QUERY } from './contacts/useContacts';
import { FAQ_QUERY } from './faq/useFaq';
import { TOWN_QUERY } from './towns/useTown';
import { useCalendar } from './useCalendar';
import { useNow } from './useNow';
import { getPagedQueryOptions } from './usePagedQuery';
import { useUser } from './useSession';

const COPY_CHECK_INTERVAL_MS = 60_000;

/** With `staleTime: 'static'` it fetches what is missing; with `Infinity`, also what is invalid. */
function prefetchOfflineCopies(role: Role, staleTime: 'static' | number): void {
  void queryClient.prefetchQuery({ ...TOWN_QUERY, staleTime });
  void queryClient.prefetchQuery({ ...CONTACTS_QUERY, staleTime });
  if (canOpenScreen(role, '(stack)/faq/index')) {
    void queryClient.prefetchQuery({ ...FAQ_QUERY, staleTime });
  }
  if (role === 'owner' || role === 'resident') {
    void queryClient.prefetchQuery({ ...BILL_OVERVIEW_QUERY, staleTime });
    void queryClient.prefetchQuery({ ...getPagedQueryOptions(HOUSEHOLD_BILLS_QUERY), staleTime });
  }
}

/** Keeps what must open offline without a first visit, and updates it after the start is over. */
export function useOfflineCopies(): void {
  const { role } = useUser();
  useEffect(() => {
    prefetchOfflineCopies(role, 'static');
    const timer = setInterval(() => prefetchOfflineCopies(role, Infinity), COPY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [role]);
}

/** Refreshes everything at the town's midnight, when bills become overdue and months change. */
export function useMidnightRefresh(): void {
  const today = useCalendar().getDay(useNow());
  const refreshedDay = useRef(today);
  useEffect(() => {
    if (refreshedDay.current !== today) {
      refreshedDay.current = today;
      scheduleRefresh('reconnect');
    }
  }, [today]);
}
