import { useMemo } from 'react';

import { buildSearchIndex, type Searchable, searchIndex } from '@/domain/passes/passSearch';

/** Searches `items` on the phone. The index is built once for each version of the list. */
export function useMatches<Item extends Searchable>(
  items: Item[] | undefined,
  text: string,
): Item[] {
  const index = useMemo(() => buildSearchIndex(items ?? []), [items]);
  return useMemo(() => searchIndex(index, text), [index, text]);
}
