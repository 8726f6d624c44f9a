import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../types';

export function Pager({ onIndexChange, children }: PagerProps) {
  return (
    <PagerView
      style={StyleSheet.absoluteFill}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
