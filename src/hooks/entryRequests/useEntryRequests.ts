import { queryOptions, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useSession';
import { getMembershipOptions } from '@/http/client';
import { hasErrorCode } from '@/http/errors';
import {
  cancelEntryRequest,
  createEntryRequest,
  decideEntryRequest,
  getEntryRequest,
  listEntryRequests,
} from '@/http/generated/api';
import type { EntryRequestResponse, EntryRequestStatus } from '@/http/generated/api.schemas';
import { createEntryRequestBody } from '@/http/generated/validation';
import { ACCOUNT_SCOPED, cacheDetail } from '@/http/queryClient';
import { useIsOffline } from '@/stores/useConnectionStore';
import { showToast } from '@/stores/useToastStore';

// A pending request is polled in case the socket is disconnected.
const POLL_INTERVAL_MS = 5000;
const RECENT_AGE_MS = 15 * 60 * 1000;

/** Applies the expiry by the clock, because offline no response reports it. */
export function expireRequest(request: EntryRequestResponse, now: number): EntryRequestResponse {
  const hasExpired = request.status === 'pending' && now >= Date.parse(request.expiresAt);
  return hasExpired ? { ...request, status: 'expired' } : request;
}

function getPendingOptions(membershipId: string) {
  return queryOptions({
    queryKey: ['entryRequests', 'pending', membershipId],
    queryFn: () => listEntryRequests({ isPending: true }, getMembershipOptions(membershipId)),
    meta: ACCOUNT_SCOPED,
  });
}

/** Newest first. */
export function usePendingEntryRequests(): EntryRequestResponse[] {
  const { data } = useQuery({
    ...getPendingOptions(useUser().id),
    refetchInterval: ({ state }) => (state.data?.items.length ? POLL_INTERVAL_MS : false),
  });
  return data?.items ?? [];
}

/** The household's visitors who still wait. */
export function useWaitingVisitors(): EntryRequestResponse[] {
  const { id: membershipId, houseId } = useUser();
  const now = useServerNow(POLL_INTERVAL_MS);
  const { data } = useQuery({ ...getPendingOptions(membershipId), enabled: !!houseId });
  return (data?.items ?? []).filter((request) => expireRequest(request, now).status === 'pending');
}

/** The guard's requests that are pending or have just ended, so that the guard sees each decision. */
export function useRecentEntryRequests(): EntryRequestResponse[] {
  const now = useServerNow();
  const { data } = useScreenQuery({
    queryKey: ['entryRequests', 'recent'],
    queryFn: () => listEntryRequests(),
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'pending') ? POLL_INTERVAL_MS : false,
  });
  return (data?.items ?? [])
    .map((request) => expireRequest(request, now))
    .filter(
      ({ status, createdAt }) =>
        status === 'pending' ||
        (status !== 'cancelled' && now - Date.parse(createdAt) < RECENT_AGE_MS),
    );
}

export function useEntryRequest(requestId: string) {
  return useScreenQuery({
    queryKey: ['entryRequests', 'detail', requestId],
    queryFn: () => getEntryRequest(requestId),
    refetchInterval: ({ state }) => (state.data?.status === 'pending' ? POLL_INTERVAL_MS : false),
  });
}

/** Returns the elapsed wait. Offline, the call is offered at once, since no decision can arrive. */
export function useWaitingTime(request: EntryRequestResponse) {
  const now = useServerNow(1000);
  const isOffline = useIsOffline();
  const seconds = Math.max(0, Math.floor((now - Date.parse(request.createdAt)) / 1000));
  return {
    elapsedTime: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    isCallOffered: isOffline || now >= Date.parse(request.callOfferedAt),
    hasExpired: now >= Date.parse(request.expiresAt),
  };
}

export function useEntryRequestForm() {
  const { t } = useTranslation();
  const { houseId = '' } = useLocalSearchParams<{ houseId?: string }>();
  const form = useApiForm({
    schema: createEntryRequestBody,
    defaultValues: { houseId, guestName: '', plate: '' },
    submit: (values) => createEntryRequest(values),
    invalidates: ['entryRequests'],
    onSuccess: (request) => {
      cacheDetail('entryRequests', request);
      router.replace(`/entry-requests/${request.id}`);
    },
    handleError: (error): boolean => {
      const isHandled = hasErrorCode(error, 'house_has_no_members');
      if (isHandled) {
        openManualEntry();
        showToast(t('entryRequests.form.noMembers'), 'info');
      }
      return isHandled;
    },
  });

  /** The typed values move to the other form, so leaving this one loses nothing. */
  function openManualEntry(): void {
    const params = form.getValues();
    form.reset(params);
    router.push({ pathname: '/pass-entries/new', params });
  }

  return { form, openManualEntry };
}

export function useDecideEntryRequest(requestId: string) {
  const { t } = useTranslation();
  const membershipId = useUser().id;
  return useApiMutation({
    mutationFn: (status: Extract<EntryRequestStatus, 'approved' | 'declined'>) =>
      decideEntryRequest(
        requestId,
        { approved: status === 'approved' },
        getMembershipOptions(membershipId),
      ),
    invalidates: ['entryRequests', 'passes', 'notifications'],
    onSuccess: (request, status) => {
      cacheDetail('entryRequests', request);
      showToast(t(`entryRequests.decisionSent.${status}`));
    },
  });
}

export function useCancelEntryRequest(requestId: string) {
  return useApiMutation({
    mutationFn: () => cancelEntryRequest(requestId),
    invalidates: ['entryRequests'],
    onSuccess: (request) => cacheDetail('entryRequests', request),
  });
}
