import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge = false }: IconTileProps) {
  const palette = usePalette();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View
      className={`items-center justify-center ${isLarge ? 'size-[72px] rounded-[20px]' : 'size-10 rounded-xl'}`}
      style={{ backgroundColor: palette[tint] }}
    >
      <Icon icon={icon} size={isLarge ? 32 : 20} color={text} />
    </View>
  );
}
