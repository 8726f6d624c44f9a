import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WIDTH } from '@/constants/theme';

/** True on a small phone or at a large text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
