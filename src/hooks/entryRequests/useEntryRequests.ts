import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useNow } from '@/hooks/useNow';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useSession';
import { getMembershipOptions } from '@/http/client';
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

/** Newest first. */
export function usePendingEntryRequests(): EntryRequestResponse[] {
  const membershipId = useUser().id;
  const { data } = useQuery({
    queryKey: ['entryRequests', 'pending', membershipId],
    queryFn: () => listEntryRequests({ isPending: true }, getMembershipOptions(membershipId)),
    meta: ACCOUNT_SCOPED,
    refetchInterval: ({ state }) => (state.data?.items.length ? POLL_INTERVAL_MS : false),
  });
  return data?.items ?? [];
}

/** The guard's requests that are pending or have just ended, so that the guard sees each decision. */
export function useRecentEntryRequests(): EntryRequestResponse[] {
  const now = useNow();
  const { data } = useScreenQuery({
    queryKey: ['entryRequests', 'recent'],
    queryFn: () => listEntryRequests(),
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'pending') ? POLL_INTERVAL_MS : false,
  });
  return (data?.items ?? []).filter(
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
  const now = useNow(1000);
  const isOffline = useIsOffline();
  const seconds = Math.max(0, Math.floor((now - Date.parse(request.createdAt)) / 1000));
  return {
    elapsedTime: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    isCallOffered: isOffline || now >= Date.parse(request.callOfferedAt),
    hasExpiredOffline: isOffline && now >= Date.parse(request.expiresAt),
  };
}

export function useEntryRequestForm() {
  return useApiForm({
    schema: createEntryRequestBody,
    defaultValues: { houseId: '', guestName: '', plate: '' },
    submit: (values) => createEntryRequest(values),
    invalidates: ['entryRequests'],
    onSuccess: (request) => {
      cacheDetail('entryRequests', request);
      router.replace(`/entry-requests/${request.id}`);
    },
  });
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
