import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Lays out `flex-1` children side by side. At a large text size, each gets a row of its own. */
export function TileRow({ children }: { children: ReactNode }) {
  if (!useHasLargeText()) {
    return <View className="flex-row gap-2">{children}</View>;
  }
  return (
    <View className="gap-2">
      {Children.map(children, (child) => child && <View className="flex-row">{child}</View>)}
    </View>
  );
}
