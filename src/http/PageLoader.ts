import type { QueryKey } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '@/constants/limits';

import {
  type CachedPage,
  listVisiblePages,
  markPagesStale,
  type PagedData,
  storePage,
} from './pagedData';
import type { PageParams } from './pagination';
import { type Page, queryClient } from './queryClient';

export interface PagedSource<Item> {
  queryKey: QueryKey;
  fetchPage: (params: PageParams) => Promise<Page<Item>>;
}

const DEFAULT_PAGE_SIZE = 20;

function getState<Item>({ queryKey }: PagedSource<Item>) {
  return queryClient.getQueryState<PagedData<Item>>(queryKey);
}

/** Requests as many items as the cached page at `cursor` has, which insertions may have grown. */
function requestPage<Item>(source: PagedSource<Item>, cursor: string | null): Promise<Page<Item>> {
  const data = getState(source)?.data;
  const index = cursor ? (data?.pageParams.indexOf(cursor) ?? -1) : 0;
  const itemCount = data?.pages[index]?.items.length ?? 0;
  return source.fetchPage({
    cursor: cursor ?? undefined,
    ...(itemCount > DEFAULT_PAGE_SIZE && { limit: Math.min(itemCount, MAX_PAGE_SIZE) }),
  });
}

/** Loads the pages of one list on screen into the query cache. */
export class PageLoader {
  private visibleIds: string[] = [];
  private readonly requestedPages = new WeakSet<CachedPage<unknown>>();

  setVisibleIds(ids: string[]): void {
    this.visibleIds = ids;
  }

  /** The query function: returns the cached list with its visible pages new and the rest stale. */
  async fetchVisiblePages<Item extends { id: string }>(
    source: PagedSource<Item>,
  ): Promise<PagedData<Item>> {
    const cursors = listVisiblePages(getState(source)?.data, this.visibleIds).map(
      ({ cursor }) => cursor,
    );
    const responses = await Promise.all(
      cursors.map(async (cursor) => ({ cursor, page: await requestPage(source, cursor) })),
    );
    return responses.reduce(
      (data, { cursor, page }) => storePage(data, cursor, page),
      markPagesStale(getState(source)?.data ?? { pages: [], pageParams: [] }),
    );
  }

  /** Requests each visible stale page once, unless a refetch is already doing so. */
  loadStalePages<Item extends { id: string }>(source: PagedSource<Item>): void {
    const state = getState(source);
    if (state?.fetchStatus !== 'idle') {
      return;
    }
    for (const { cursor, page } of listVisiblePages(state.data, this.visibleIds)) {
      if (page?.isStale && !this.requestedPages.has(page)) {
        this.requestedPages.add(page);
        void this.loadPage(source, cursor);
      }
    }
  }

  async loadNextPage<Item extends { id: string }>(source: PagedSource<Item>): Promise<void> {
    const cursor = getState(source)?.data?.pages.at(-1)?.nextCursor;
    if (cursor) {
      await this.loadPage(source, cursor);
    }
  }

  /** A failure leaves the list as it is; the next scroll or refetch tries again. */
  private async loadPage<Item extends { id: string }>(
    source: PagedSource<Item>,
    cursor: string | null,
  ): Promise<void> {
    const updatedAt = getState(source)?.dataUpdatedAt;
    const page = await requestPage(source, cursor).catch(() => undefined);
    const state = getState(source);
    if (page && state?.data) {
      // A refetch that ended meanwhile may have followed a change that `page` predates.
      const isStale = state.dataUpdatedAt !== updatedAt;
      const data = storePage(state.data, cursor, { ...page, isStale });
      queryClient.setQueryData(source.queryKey, data, { updatedAt: state.dataUpdatedAt });
    }
  }
}
