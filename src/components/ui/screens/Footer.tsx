import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/hooks/useToastClearance';

/** The bar at the bottom of a screen that holds its main action. */
export function Footer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance(useIsFocused());
  return (
    <View
      onLayout={handleLayout}
      className="gap-2 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}
