import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useToastClearanceStore } from '@/stores/useToastStore';

/**
 * Returns the `onLayout` of a view that stands `bottomOffset` above the bottom edge. Toasts appear
 * above that view while `isVisible`.
 */
export function useToastClearance(isVisible: boolean, bottomOffset = 0) {
  const id = useId();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    useToastClearanceStore.setState({ [id]: bottomOffset + height });
    return () => {
      const entries = Object.entries(useToastClearanceStore.getState());
      useToastClearanceStore.setState(
        Object.fromEntries(entries.filter(([key]) => key !== id)),
        true,
      );
    };
  }, [id, isVisible, bottomOffset, height]);

  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}
