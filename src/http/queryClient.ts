import { type InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Resource } from '@/constants/resources';

import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
    queryMeta: {
      isPersisted?: boolean;
      /** The query names its own membership, or none, so it outlasts a switch to another. */
      isAccountScoped?: boolean;
      /** The one record that the query is about. A key `[resource, 'detail', id]` implies it. */
      recordId?: string;
    };
  }
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `meta` of a query that is kept in SQLite and opens offline. */
export const PERSISTED = { isPersisted: true };

export const ACCOUNT_SCOPED = { isAccountScoped: true };

export const MEMBERSHIPS_QUERY_KEY = ['profile', 'memberships'] as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Data restored from SQLite must stay in memory until its screen opens.
      gcTime: Infinity,
      // services/freshness.ts refetches on resume and on reconnection.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.status >= 500,
    },
    // A write fails at once when offline. A paused mutation would be sent later without feedback.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** For the user's own write: restarts running refetches, whose responses would undo it on screen. */
export async function invalidateResources(resources: Resource[]): Promise<void> {
  await Promise.all(
    resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
  );
}

/** Stores `record` as the data of its detail query, so that its screen shows it at once. */
export function cacheDetail(resource: Resource, record: { id: string }): void {
  queryClient.setQueryData([resource, 'detail', record.id], record);
}

/** Query options that start a detail from its copy in the paged lists under `[resource, 'list']`. */
export function getInitialItemOptions<Item extends { id: string }>(resource: Resource, id: string) {
  function findCopy(): { item: Item; updatedAt: number } | undefined {
    const queries = queryClient.getQueryCache().findAll({ queryKey: [resource, 'list'] });
    for (const { state } of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
      const pages = (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [];
      const item = pages.flatMap((page) => page.items).find((candidate) => candidate.id === id);
      if (item) {
        return { item, updatedAt: state.dataUpdatedAt };
      }
    }
    return undefined;
  }
  return {
    initialData: () => findCopy()?.item,
    initialDataUpdatedAt: () => findCopy()?.updatedAt,
    staleTime: 0,
  };
}
