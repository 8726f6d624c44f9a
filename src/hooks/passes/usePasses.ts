import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useIsManager } from '@/hooks/useSession';
import { getPass, listPasses, revokePass, updatePass } from '@/http/generated/api';
import type { PassResponse } from '@/http/generated/api.schemas';
import { updatePassBody } from '@/http/generated/validation';
import { cacheDetail, getInitialItemOptions } from '@/http/queryClient';
import { ACTIVE_PASSES } from '@/services/gateLists';
import { cacheListItem, getSyncedList, getSyncedQueryOptions } from '@/services/listSync';

const ACTIVE_PASSES_QUERY = getSyncedQueryOptions(ACTIVE_PASSES);

/** Every active pass of the household, or of the town for a guard. */
export function useActivePasses() {
  return useScreenQuery(ACTIVE_PASSES_QUERY);
}

/** Keeps the active passes cached for offline use, whichever screen is open. */
export function useActivePassSync(): void {
  useQuery({ ...ACTIVE_PASSES_QUERY, enabled: !useIsManager(), notifyOnChangeProps: [] });
}

export function cachePass(pass: PassResponse): void {
  cacheListItem(ACTIVE_PASSES, pass);
  cacheDetail('passes', pass);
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
  const findActivePass = () => getSyncedList(ACTIVE_PASSES)?.items.find(({ id }) => id === passId);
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

export function usePlateForm(pass: PassResponse, onSaved: () => void) {
  return useApiForm({
    schema: updatePassBody,
    defaultValues: { plate: pass.plate },
    submit: (_values, changes) => updatePass(pass.id, changes),
    invalidates: ['passes'],
    onSuccess: (updatedPass) => {
      cachePass(updatedPass);
      onSaved();
    },
  });
}
