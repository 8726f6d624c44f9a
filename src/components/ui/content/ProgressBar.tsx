import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

/** `fraction` is from 0 to 1. The bar is decorative: state the figure in text as well. */
export function ProgressBar({
  fraction,
  color = 'accent',
}: {
  fraction: number;
  color?: ColorToken;
}) {
  const palette = usePalette();
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-inset">
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: palette[color] }}
      />
    </View>
  );
}
