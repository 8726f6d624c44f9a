import { keepPreviousData, type QueryKey, queryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { listItems, type PagedData } from '@/http/pagedData';
import { type PagedSource, PageLoader } from '@/http/PageLoader';
import { useIsOffline } from '@/stores/useConnectionStore';

import { type Expiry, useScreenQuery } from './useScreenQuery';

/** The fields of a query result that QueryView and PagedList use. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends QueryState<Item[]> {
  isFetchingMore?: boolean;
  hasMore?: boolean;
  fetchMore?: () => void;
  /** Tells the query which items are on screen; only their pages are refetched. */
  setVisibleIds?: (ids: string[]) => void;
}

export interface PagedQueryOptions<Item> extends PagedSource<Item> {
  /** The record that the items belong to, such as the post of a list of comments. */
  recordId?: string;
  isPersisted?: boolean;
  /** Keeps showing the previous results while a new search loads. */
  isSearch?: boolean;
  getExpiry?: (item: Item) => Expiry;
}

export function getPagedQueryOptions<Item extends { id: string }>(
  options: PagedQueryOptions<Item>,
  loader = new PageLoader(),
) {
  return queryOptions<PagedData<Item>, Error, PagedData<Item>, QueryKey>({
    queryKey: options.queryKey,
    queryFn: () => loader.fetchVisiblePages(options),
    placeholderData: options.isSearch ? keepPreviousData : undefined,
    meta: { isPersisted: options.isPersisted, recordId: options.recordId },
  });
}

/** A list in pages. A refetch requests the pages on screen, and the others when they are shown. */
export function usePagedQuery<Item extends { id: string }>(
  options: PagedQueryOptions<Item>,
): PagedQuery<Item> {
  const [loader] = useState(() => new PageLoader());
  const [isFetchingMore, setIsFetchingMore] = useState(false);
  const { data, error, refetch } = useScreenQuery({
    ...getPagedQueryOptions(options, loader),
    listExpiries: ({ pages }) =>
      pages.flatMap((page) =>
        page.isStale ? [] : page.items.map((item) => options.getExpiry?.(item)),
      ),
  });
  const items = useMemo(() => data && listItems(data), [data]);
  const hasMore = !!data?.pages.at(-1)?.nextCursor;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const canLoad = isFocused && !isOffline;

  useEffect(() => {
    if (canLoad) {
      loader.loadStalePages(options);
    }
  });

  return {
    data: items,
    error,
    refetch,
    hasMore,
    isFetchingMore,
    fetchMore: () => {
      if (hasMore && !isFetchingMore && !isOffline) {
        setIsFetchingMore(true);
        void loader.loadNextPage(options).finally(() => setIsFetchingMore(false));
      }
    },
    setVisibleIds: (ids) => {
      loader.setVisibleIds(ids);
      if (canLoad) {
        loader.loadStalePages(options);
      }
    },
  };
}
