import type { PagerProps } from '@/services/types';
import { ScrollView, StyleSheet, View } from 'react-native';

export function Pager({ onIndexChange, children }: PagerProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width))
      }
      style={StyleSheet.absoluteFill}
      contentContainerStyle={{ width: `${children.length * 100}%` }}
    >
      {children.map((page) => (
        <View key={page.key} style={{ flex: 1 }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
