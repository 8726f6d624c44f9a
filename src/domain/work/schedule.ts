import { getDeadlineState } from '@/domain/serviceRequests/deadline';
import type { RequestResponse, ServiceOrderResponse } from '@/http/generated/api.schemas';

export interface WorkEntry {
  id: string;
  record: RequestResponse | ServiceOrderResponse;
  /** A request's deadline, or an order's slot. */
  at: string;
  group: 'late' | 'planned' | 'waiting';
}

const GROUP_ORDER: WorkEntry['group'][] = ['late', 'planned', 'waiting'];
const REQUEST_GROUPS = {
  late: 'late',
  running: 'planned',
  paused: 'waiting',
  // A resolved request is listed only while its last message awaits an answer.
  finished: 'waiting',
} as const;

/** Merges both kinds of open work: late work, then the rest by time, then what is on hold. */
export function buildSchedule(
  requests: RequestResponse[],
  orders: ServiceOrderResponse[],
  now: number,
): WorkEntry[] {
  const entries: WorkEntry[] = [
    ...requests.map((record) => ({
      id: record.id,
      record,
      at: record.dueAt,
      group: REQUEST_GROUPS[getDeadlineState(record, now)],
    })),
    ...orders.map((record) => ({
      id: record.id,
      record,
      at: record.slotStart,
      group: Date.parse(record.dueAt) <= now ? ('late' as const) : ('planned' as const),
    })),
  ];
  return entries.sort(
    (first, second) =>
      GROUP_ORDER.indexOf(first.group) - GROUP_ORDER.indexOf(second.group) ||
      Date.parse(first.at) - Date.parse(second.at),
  );
}
