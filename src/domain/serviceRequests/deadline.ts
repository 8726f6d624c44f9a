import type { RequestResponse } from '@/http/generated/api.schemas';

export type DeadlineState = 'running' | 'paused' | 'late' | 'finished';

export function isRequestOpen({ status }: Pick<RequestResponse, 'status'>): boolean {
  return status !== 'resolved' && status !== 'closed';
}

/** Derived from the instants, so that it is right offline. A pause keeps late work late. */
export function getDeadlineState(
  request: Pick<RequestResponse, 'status' | 'dueAt' | 'pausedAt'>,
  now: number,
): DeadlineState {
  if (!isRequestOpen(request)) {
    return 'finished';
  }
  const { dueAt, pausedAt } = request;
  if (Date.parse(dueAt) <= (pausedAt ? Date.parse(pausedAt) : now)) {
    return 'late';
  }
  return pausedAt ? 'paused' : 'running';
}
