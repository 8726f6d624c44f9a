import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Lays out its children side by side, or in a column at a large text size. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View className={useHasLargeText() ? 'gap-2' : 'flex-row gap-2'}>{children}</View>;
}
