import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from './queryClient';

export interface CachedPage<Item> extends Page<Item> {
  /** The page may have changed on the server. It is refetched when it scrolls into view. */
  isStale?: boolean;
}

/** `pageParams` has the cursor of each page, which is null for the first. */
export type PagedData<Item> = InfiniteData<CachedPage<Item>, string | null>;

interface Identified {
  id: string;
}

export function isPagedData(data: unknown): data is PagedData<Identified> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Lists an item that is on two pages once, from the first of them that is not stale. */
export function listItems<Item extends Identified>({ pages }: PagedData<Item>): Item[] {
  const currentIds = new Set(
    pages.flatMap((page) => (page.isStale ? [] : page.items.map(({ id }) => id))),
  );
  const listedIds = new Set<string>();
  return pages.flatMap((page) =>
    page.items.filter(({ id }) => {
      const isSkipped = listedIds.has(id) || (page.isStale && currentIds.has(id));
      return !isSkipped && listedIds.add(id);
    }),
  );
}

export function markPagesStale<Item>(
  data: PagedData<Item>,
  isChanged: (page: Page<Item>) => boolean = () => true,
): PagedData<Item> {
  const pages = data.pages.map((page) => (isChanged(page) ? { ...page, isStale: true } : page));
  return { ...data, pages };
}

/** Returns the pages that have one of `visibleIds`, or else the first page. */
export function listVisiblePages<Item extends Identified>(
  data: PagedData<Item> | undefined,
  visibleIds: string[],
): { cursor: string | null; page?: CachedPage<Item> }[] {
  const visiblePages = (data?.pages ?? [])
    .map((page, index) => ({ cursor: data?.pageParams[index] ?? null, page }))
    .filter(({ page }) => page.items.some(({ id }) => visibleIds.includes(id)));
  return visiblePages.length > 0 ? visiblePages : [{ cursor: null, page: data?.pages[0] }];
}

/**
 * Extends the refetched `page` to where `oldPage` ended, so that the cursor of `nextPage` stays
 * valid. Returns undefined if `page` ends at an item that neither of them has.
 */
function alignPage<Item extends Identified>(
  page: CachedPage<Item>,
  oldPage: Page<Item>,
  nextPage: Page<Item>,
): CachedPage<Item> | undefined {
  const isLastItem = ({ id }: Item) => id === page.items.at(-1)?.id;
  const lastIndex = oldPage.items.findIndex(isLastItem);
  if (!page.nextCursor || (lastIndex < 0 && !nextPage.items.some(isLastItem))) {
    return undefined;
  }
  const displacedItems = lastIndex < 0 ? [] : oldPage.items.slice(lastIndex + 1);
  return { ...page, items: [...page.items, ...displacedItems], nextCursor: oldPage.nextCursor };
}

/** Adds or replaces the page at `cursor`. Drops the later pages if they cannot follow it. */
export function storePage<Item extends Identified>(
  { pages, pageParams }: PagedData<Item>,
  cursor: string | null,
  page: CachedPage<Item>,
): PagedData<Item> {
  const index = [null, ...pages.map(({ nextCursor }) => nextCursor)].indexOf(cursor);
  if (index < 0) {
    return { pages, pageParams };
  }
  const oldPage = pages[index];
  const nextPage = pages[index + 1];
  const alignedPage = oldPage && nextPage && alignPage(page, oldPage, nextPage);
  if (alignedPage) {
    return { pages: pages.map((item) => (item === oldPage ? alignedPage : item)), pageParams };
  }
  return {
    pages: [...pages.slice(0, index), page],
    pageParams: [...pageParams.slice(0, index), cursor],
  };
}
