import { queryOptions, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useIsManager } from '@/hooks/useSession';
import { getPass, listPasses, revokePass } from '@/http/generated/api';
import type { PassResponse } from '@/http/generated/api.schemas';
import { cacheDetail, getInitialItemOptions, PERSISTED, queryClient } from '@/http/queryClient';
import { mergePasses, type SyncedPasses, syncPasses } from '@/services/passSync';

const ACTIVE_PASSES_KEY = ['passes', 'synced'] as const;

function getSyncedPasses(): SyncedPasses | undefined {
  return queryClient.getQueryData(ACTIVE_PASSES_KEY);
}

const ACTIVE_PASSES_QUERY = queryOptions({
  queryKey: ACTIVE_PASSES_KEY,
  queryFn: () => syncPasses(getSyncedPasses()),
  select: ({ items }) => items,
  // It would compare thousands of passes by position after each insertion.
  structuralSharing: false,
  meta: PERSISTED,
});

/** Every active pass of the household, or of the town for a guard. */
export function useActivePasses() {
  return useScreenQuery(ACTIVE_PASSES_QUERY);
}

/** Keeps the active passes cached for offline use, whichever screen is open. */
export function useActivePassSync(): void {
  useQuery({ ...ACTIVE_PASSES_QUERY, enabled: !useIsManager(), notifyOnChangeProps: [] });
}

export function cacheCreatedPass(pass: PassResponse): void {
  queryClient.setQueryData(
    ACTIVE_PASSES_QUERY.queryKey,
    (passes) => passes && { ...passes, items: mergePasses(passes.items, [pass]) },
  );
}

export function usePastPasses() {
  return usePagedQuery({
    queryKey: ['passes', 'list', 'past'],
    fetchPage: (page) => listPasses({ ...page, state: 'past' }),
    isPersisted: true,
  });
}

export function usePass(passId: string) {
  const findPastPass = getInitialItemOptions<PassResponse>('passes', passId).initialData;
  const findActivePass = () => getSyncedPasses()?.items.find(({ id }) => id === passId);
  return useScreenQuery({
    queryKey: ['passes', 'detail', passId],
    queryFn: () => getPass(passId),
    initialData: () => findPastPass() ?? findActivePass(),
    staleTime: 0,
    // The lists are fresher than a detail left from an earlier visit.
    gcTime: 0,
  });
}

export function useRevokePass(passId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => revokePass(passId),
    invalidates: ['passes', 'home'],
    successMessage: t('passes.revoke.done'),
    onSuccess: (pass) => cacheDetail('passes', pass),
  });
}
