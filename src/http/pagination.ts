import { MAX_PAGE_SIZE } from '@/constants/limits';

import type { Page } from './queryClient';

export interface PageParams {
  cursor?: string;
  limit?: number;
}

/** Loads a whole list, for the few that the phone searches by itself. */
export async function fetchAllItems<Item>(
  fetchPage: (params: PageParams) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
