import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 1.9,
}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
