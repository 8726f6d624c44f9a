import type { InfiniteData, QueryCacheNotifyEvent } from '@tanstack/react-query';

import { isAccessError } from '@/http/errors';
import { queryClient } from '@/http/queryClient';

import { reportError } from './crashReports';
import type { SqlDatabase } from './types';

const MAX_PERSISTED_PAGES = 5;

interface CachedQueryRow {
  query_key: string;
  data: string;
  updated_at: number;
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

export async function restoreQueries(database: SqlDatabase, userId: string): Promise<void> {
  const rows = await database.getAllAsync<CachedQueryRow>(
    'SELECT query_key, data, updated_at FROM cached_queries WHERE user_id = ?',
    [userId],
  );
  for (const row of rows) {
    queryClient.setQueryData(JSON.parse(row.query_key), JSON.parse(row.data), {
      updatedAt: row.updated_at,
    });
  }
  // Socket events were missed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

async function saveUpdate(
  database: SqlDatabase,
  userId: string,
  event: QueryCacheNotifyEvent,
): Promise<void> {
  if (event.type !== 'updated' || !event.query.meta?.isPersisted) {
    return;
  }
  const { queryHash, state } = event.query;
  if (event.action.type === 'success') {
    await database.runAsync('INSERT OR REPLACE INTO cached_queries VALUES (?, ?, ?, ?)', [
      userId,
      queryHash,
      JSON.stringify(trimPages(state.data)),
      state.dataUpdatedAt,
    ]);
  } else if (event.action.type === 'error' && isAccessError(state.error)) {
    await database.runAsync('DELETE FROM cached_queries WHERE user_id = ? AND query_key = ?', [
      userId,
      queryHash,
    ]);
  }
}

/** Writes each PERSISTED query to its own row as it changes. Returns a function that stops. */
export function persistQueries(database: SqlDatabase, userId: string): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    saveUpdate(database, userId, event).catch(reportError);
  });
}

export async function clearQueries(database: SqlDatabase): Promise<void> {
  queryClient.clear();
  await database.runAsync('DELETE FROM cached_queries', []);
}
