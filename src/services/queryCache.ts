import {
  type AsyncStorage,
  experimental_createQueryPersister as createQueryPersister,
  PERSISTER_KEY_PREFIX,
} from '@tanstack/query-persist-client-core';
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type QueryCacheNotifyEvent,
  QueryClient,
} from '@tanstack/react-query';

import { isAccessError } from '@/http/errors';
import { queryClient } from '@/http/queryClient';

import { reportError } from './crashReports';
import type { SqlDatabase } from './types';

/** Increment it when a persisted response changes shape. Entries of other versions are deleted. */
const CACHE_VERSION = '1';
const MAX_PERSISTED_PAGES = 5;
/** Takes the place of a membership's id in the rows of account-scoped queries. */
export const ACCOUNT_CACHE_ID = 'account';

interface CacheEntry {
  key: string;
  value: string;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function trimPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

function createUserStorage(database: SqlDatabase, userId: string): AsyncStorage {
  return {
    async entries() {
      const rows = await database.getAllAsync<CacheEntry>(
        'SELECT key, value FROM cache_entries WHERE user_id = ?',
        [userId],
      );
      return rows.map(({ key, value }) => [key, value]);
    },
    async getItem(key) {
      const [row] = await database.getAllAsync<CacheEntry>(
        'SELECT key, value FROM cache_entries WHERE user_id = ? AND key = ?',
        [userId, key],
      );
      return row?.value;
    },
    setItem: (key, value) =>
      database.runAsync('INSERT OR REPLACE INTO cache_entries VALUES (?, ?, ?)', [
        userId,
        key,
        value,
      ]),
    async removeItem(key) {
      await database.runAsync('DELETE FROM cache_entries WHERE user_id = ? AND key = ?', [
        userId,
        key,
      ]);
    },
  };
}

/** Stores one row per query, so that a change to one query never rewrites another. */
function createPersister(storage: AsyncStorage) {
  return createQueryPersister({
    storage,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    serialize: ({ state, ...query }) =>
      JSON.stringify({
        ...query,
        state: { data: trimPages(state.data), dataUpdatedAt: state.dataUpdatedAt },
      }),
  });
}

/** Reads the stored queries of `userId` without changing the cache in memory. */
export async function readQueries(database: SqlDatabase, userId: string): Promise<DehydratedState> {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await createPersister(createUserStorage(database, userId)).restoreQueries(client);
  // Socket events were missed while these queries were not in memory.
  await client.invalidateQueries({ refetchType: 'none' });
  return dehydrate(client);
}

/** Loads the stored queries of `userId`, except those with newer data in memory. */
export async function restoreQueries(database: SqlDatabase, userId: string): Promise<void> {
  hydrate(queryClient, await readQueries(database, userId));
}

/** Swaps the selected membership's queries in memory for `queries`. Stop `persistQueries` first. */
export function replaceQueries(queries: DehydratedState): void {
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isAccountScoped });
  hydrate(queryClient, queries);
}

/**
 * Stores each PERSISTED query when it is fetched or set. Deletes a stored query when it is removed
 * from memory or the server denies access to it. Returns the unsubscribe function.
 */
export function persistQueries(database: SqlDatabase, userId: string): () => void {
  async function storeChange(event: QueryCacheNotifyEvent): Promise<void> {
    const { query } = event;
    const storage = createUserStorage(
      database,
      query.meta?.isAccountScoped ? ACCOUNT_CACHE_ID : userId,
    );
    const actionType = event.type === 'updated' ? event.action.type : event.type;
    if (actionType === 'success' && query.meta?.isPersisted) {
      await createPersister(storage).persistQuery(query);
    } else if (
      actionType === 'removed' ||
      (actionType === 'error' && isAccessError(query.state.error))
    ) {
      await storage.removeItem(`${PERSISTER_KEY_PREFIX}-${query.queryHash}`);
    }
  }

  return queryClient
    .getQueryCache()
    .subscribe((event) => void storeChange(event).catch(reportError));
}

export async function deleteStoredQueries(database: SqlDatabase, userId: string): Promise<void> {
  await database.runAsync('DELETE FROM cache_entries WHERE user_id = ?', [userId]);
}

/** Deletes the cache in memory and the stored cache of every user. */
export async function clearQueries(database: SqlDatabase): Promise<void> {
  queryClient.clear();
  await database.runAsync('DELETE FROM cache_entries', []);
}
