import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PageParams } from '@/http/pagination';
import type { Page } from '@/http/queryClient';

/** What QueryView and PagedList read of a query. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends QueryState<Item[]> {
  isFetchingMore?: boolean;
  hasMore?: boolean;
  fetchMore?: () => void;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (params: PageParams) => Promise<Page<Item>>;
  isPersisted?: boolean;
  /** Keeps showing the previous results while a new search loads. */
  isSearch?: boolean;
}

export function usePagedQuery<Item extends object>({
  queryKey,
  fetchPage,
  isPersisted,
  isSearch,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor ?? undefined,
      placeholderData: isSearch ? keepPreviousData : undefined,
      meta: { isPersisted },
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    data: items,
    error,
    refetch,
    hasMore: hasNextPage,
    isFetchingMore: isFetchingNextPage,
    fetchMore: () => {
      if (hasNextPage && !isFetching) {
        void fetchNextPage();
      }
    },
  };
}
