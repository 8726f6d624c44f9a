import { queryOptions } from '@tanstack/react-query';

import type { Resource } from '@/constants/resources';
import { fetchAllItems, type PageParams } from '@/http/pagination';
import { type Page, PERSISTED, queryClient } from '@/http/queryClient';

// A whole reload drops any record that the server lost in a restore from a backup.
const RELOAD_INTERVAL_MS = 24 * 3_600_000;

export interface SyncedList<Item> {
  items: Item[];
  syncToken?: number | null;
  /** When the whole list was last loaded, in milliseconds. */
  loadedAt: number;
}

type SyncPage<Item> = Page<Item> & { syncToken?: number | null; isDelta?: boolean };

/** A list that the phone stores whole, and then updates with only the changed records. */
export interface ListSource<Item> {
  queryKey: readonly [Resource, string];
  fetchPage: (params: PageParams & { changedSince?: number }) => Promise<SyncPage<Item>>;
  /** False for a changed record that has left the list. */
  isListed: (item: Item) => boolean;
  compareItems: (first: Item, second: Item) => number;
}

function mergeItems<Item extends { id: string }>(
  source: ListSource<Item>,
  items: Item[],
  changes: Item[],
): Item[] {
  const itemsById = new Map([...items, ...changes].map((item) => [item.id, item]));
  return [...itemsById.values()].filter(source.isListed).sort(source.compareItems);
}

/** Returns the list, requesting only the records that changed since `cached`. */
export async function syncList<Item extends { id: string }>(
  source: ListSource<Item>,
  cached: SyncedList<Item> | undefined,
): Promise<SyncedList<Item>> {
  const isRecent = cached && Math.abs(Date.now() - cached.loadedAt) < RELOAD_INTERVAL_MS;
  const changedSince = (isRecent ? cached.syncToken : undefined) ?? undefined;
  let firstPage: SyncPage<Item> | undefined;
  const items = await fetchAllItems(async (params) => {
    const page = await source.fetchPage({ ...params, changedSince });
    firstPage ??= page;
    return page;
  });
  const syncToken = firstPage?.syncToken;
  return cached && firstPage?.isDelta
    ? { ...cached, items: mergeItems(source, cached.items, items), syncToken }
    : { items, syncToken, loadedAt: Date.now() };
}

export function getSyncedList<Item>(source: ListSource<Item>): SyncedList<Item> | undefined {
  return queryClient.getQueryData(source.queryKey);
}

/** Applies the phone's own write to the stored list, ahead of the next sync. */
export function cacheListItem<Item extends { id: string }>(
  source: ListSource<Item>,
  item: Item,
): void {
  queryClient.setQueryData<SyncedList<Item>>(
    source.queryKey,
    (list) => list && { ...list, items: mergeItems(source, list.items, [item]) },
  );
}

export function getSyncedQueryOptions<Item extends { id: string }>(source: ListSource<Item>) {
  return queryOptions({
    queryKey: source.queryKey,
    queryFn: () => syncList(source, getSyncedList(source)),
    select: ({ items }) => items,
    // It would compare thousands of records by position after each insertion.
    structuralSharing: false,
    meta: PERSISTED,
  });
}
