import type { RequestDetailResponse, RequestStatus } from '@/http/generated/api.schemas';

export interface ProgressStep {
  status: RequestStatus;
  isReached: boolean;
  reachedAt?: string;
}

/** Reduces the timeline to three steps: sent, being worked on, and resolved or closed. */
export function listProgressSteps(request: RequestDetailResponse): ProgressStep[] {
  const { status, timeline, createdAt, closesAt } = request;
  const firstWorkEntry = timeline.find(
    (entry) => entry.status === 'in_progress' || entry.status === 'waiting_resident',
  );
  const lastOpenEntry = timeline.filter((entry) => entry.status !== 'closed').at(-1);
  const resolvedAt = lastOpenEntry?.status === 'resolved' ? lastOpenEntry.createdAt : undefined;
  const isClosedUnresolved = status === 'closed' && !resolvedAt;

  return [
    { status: 'new', isReached: true, reachedAt: createdAt },
    {
      status: 'in_progress',
      isReached: isClosedUnresolved ? !!firstWorkEntry : status !== 'new',
      reachedAt: firstWorkEntry?.createdAt,
    },
    isClosedUnresolved
      ? { status: 'closed', isReached: true, reachedAt: closesAt ?? undefined }
      : {
          status: 'resolved',
          isReached: status === 'resolved' || status === 'closed',
          reachedAt: resolvedAt,
        },
  ];
}
