import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** True when the phone's text size is too large for texts to share a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
