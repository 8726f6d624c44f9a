import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useNow } from '@/hooks/useNow';
import {
  assignRequest,
  linkRequest,
  moveRequestDeadline,
  rateRequest,
  updateRequestPriority,
  updateRequestStatus,
} from '@/http/generated/api';
import type {
  RequestDetailResponse,
  RequestPriority,
  RequestResponse,
  RequestStatus,
} from '@/http/generated/api.schemas';
import { moveRequestDeadlineBody, rateRequestBody } from '@/http/generated/validation';
import { cacheDetail } from '@/http/queryClient';

const DAY_MS = 24 * 3_600_000;

function useRequestMutation<Value>(mutationFn: (value: Value) => Promise<RequestDetailResponse>) {
  return useApiMutation({
    mutationFn,
    invalidates: ['requests', 'home'],
    onSuccess: (request) => cacheDetail('requests', request),
  });
}

export function useUpdateRequestStatus(requestId: string) {
  return useRequestMutation((status: RequestStatus) => updateRequestStatus(requestId, { status }));
}

export function useAssignRequest(requestId: string) {
  return useRequestMutation((assigneeId: string | null) =>
    assignRequest(requestId, { assigneeId }),
  );
}

export function useUpdateRequestPriority(requestId: string) {
  return useRequestMutation((priority: RequestPriority) =>
    updateRequestPriority(requestId, { priority }),
  );
}

export function useLinkRequest(requestId: string) {
  return useRequestMutation((parentId: string | null) => linkRequest(requestId, { parentId }));
}

/** Starts a day after the deadline, or a day from now if that has passed. */
export function useDeadlineForm(request: RequestResponse, onSuccess: () => void) {
  const startsAt = Math.max(Date.parse(request.dueAt), useNow());
  return useApiForm({
    schema: moveRequestDeadlineBody,
    defaultValues: { dueAt: new Date(startsAt + DAY_MS).toISOString(), reason: '' },
    submit: ({ dueAt, reason }) => moveRequestDeadline(request.id, { dueAt, reason }),
    invalidates: ['requests', 'home'],
    onSuccess,
  });
}

export function useRatingCommentForm(request: RequestResponse, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: rateRequestBody,
    defaultValues: { score: request.rating?.score ?? 0, comment: request.rating?.comment ?? '' },
    submit: ({ score, comment }) => rateRequest(request.id, { score, comment }),
    invalidates: ['requests'],
    successMessage: t('serviceRequests.rating.thanks'),
    onSuccess,
  });
}

/** Saves a score at once, and keeps the earlier comment. */
export function useRateRequest({ id, rating }: RequestResponse) {
  return useRequestMutation((score: number) =>
    rateRequest(id, { score, comment: rating?.comment }),
  );
}
