import { useCallback, useEffect, useRef } from 'react';
import type { ViewToken } from 'react-native';

/** Returns a FlatList's `onViewableItemsChanged`, which must not change between renders. */
export function useViewability(setVisibleKeys: ((keys: string[]) => void) | undefined) {
  const callbackRef = useRef(setVisibleKeys);
  useEffect(() => {
    callbackRef.current = setVisibleKeys;
  });
  return useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    callbackRef.current?.(viewableItems.map(({ key }) => key));
  }, []);
}
