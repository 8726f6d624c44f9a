import type { Query } from '@tanstack/react-query';

import {
  DEFERRED_RESOURCES,
  EVENT_RULES,
  REFRESH_DELAYS_MS,
  type RefreshPriority,
  type Resource,
  URGENT_RESOURCES,
} from '@/constants/resources';
import { isPagedData, markPagesStale } from '@/http/pagedData';
import { queryClient } from '@/http/queryClient';

interface Change {
  /** Orders the change among other changes and the starts of fetches. */
  sequence: number;
  /** Undefined matches every resource. */
  resources?: Resource[];
  excludedResources?: Resource[];
  /** Empty matches every record. */
  recordIds?: string[];
  isCounter?: boolean;
}

interface Batch {
  changes: Change[];
  timer: ReturnType<typeof setTimeout>;
}

const batches = new Map<RefreshPriority, Batch>();
const fetchSequences = new WeakMap<Query, number>();
let lastSequence = 0;

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && ['fetch', 'continue'].includes(event.action.type)) {
    fetchSequences.set(event.query, ++lastSequence);
  }
});

export function getRefreshDelay(priority: RefreshPriority): number {
  const { min, max } = REFRESH_DELAYS_MS[priority];
  return min + Math.random() * (max - min);
}

function hasRecord(data: unknown, recordIds: string[]): boolean {
  const json = JSON.stringify(data) ?? '';
  return recordIds.length === 0 || recordIds.some((id) => json.includes(`"id":"${id}"`));
}

function isAffected(
  query: Query,
  { resources, excludedResources, recordIds = [] }: Change,
): boolean {
  const [resource, kind, detailId] = query.queryKey;
  const recordId = query.meta?.recordId ?? (kind === 'detail' ? detailId : undefined);
  return (
    (resources?.some((name) => name === resource) ?? true) &&
    !excludedResources?.some((name) => name === resource) &&
    (!recordId || recordIds.length === 0 || recordIds.some((id) => id === recordId))
  );
}

/** True if the latest fetch of `query` started after `change`, and so includes it. */
function isFetchedSince(query: Query, change: Change): boolean {
  return query.state.status !== 'error' && (fetchSequences.get(query) ?? 0) > change.sequence;
}

async function applyChanges(query: Query, changes: Change[]): Promise<void> {
  // Cancelling a running fetch would show nothing during a burst of changes.
  if (query.state.fetchStatus === 'fetching') {
    await Promise.allSettled([query.promise]);
  }
  const { data } = query.state;
  const missedChanges = changes.filter(
    (change) =>
      !isFetchedSince(query, change) &&
      (!change.isCounter || hasRecord(data, change.recordIds ?? [])),
  );
  if (missedChanges.length === 0) {
    return;
  }
  if (isPagedData(data) && missedChanges.every(({ isCounter }) => isCounter)) {
    const recordIds = missedChanges.flatMap((change) => change.recordIds ?? []);
    query.setState({ data: markPagesStale(data, (page) => hasRecord(page, recordIds)) });
  } else {
    // This refetches only a subscribed query; any other refetches when its screen gains focus.
    await queryClient.invalidateQueries(
      { predicate: (candidate) => candidate === query },
      { cancelRefetch: false },
    );
  }
}

function flushBatch(priority: RefreshPriority): void {
  const changes = batches.get(priority)?.changes ?? [];
  batches.delete(priority);
  for (const query of queryClient.getQueryCache().getAll()) {
    const queryChanges = changes.filter((change) => isAffected(query, change));
    if (queryChanges.length > 0) {
      void applyChanges(query, queryChanges);
    }
  }
}

function scheduleChange(priority: RefreshPriority, change: Omit<Change, 'sequence'>): void {
  const batch = batches.get(priority) ?? {
    changes: [],
    timer: setTimeout(() => flushBatch(priority), getRefreshDelay(priority)),
  };
  batch.changes.push({ ...change, sequence: ++lastSequence });
  batches.set(priority, batch);
}

/** Applies the row of `eventName` in EVENT_RULES. The values of `payload` are record ids. */
export function handleServerEvent(eventName: string, payload: Record<string, string> = {}): void {
  const rule = EVENT_RULES[eventName];
  if (rule) {
    const { priority, records = [], related = [], counters = [] } = rule;
    const recordIds = Object.values(payload);
    scheduleChange(priority, { resources: records, recordIds });
    scheduleChange(priority, { resources: related });
    scheduleChange(priority, { resources: counters, recordIds, isCounter: true });
  }
}

/** Makes every query stale, for when events may have been missed. Urgent ones do not wait. */
export function scheduleRefresh(priority: RefreshPriority): void {
  scheduleChange('immediate', { resources: URGENT_RESOURCES });
  scheduleChange(priority, { excludedResources: DEFERRED_RESOURCES });
  scheduleChange(priority === 'direct' ? priority : 'deferred', { resources: DEFERRED_RESOURCES });
}

export function cancelScheduledRefreshes(): void {
  batches.forEach(({ timer }) => clearTimeout(timer));
  batches.clear();
}
