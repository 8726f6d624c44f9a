import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const palette = usePalette();
  const color = tone === 'neutral' ? 'muted' : TONE_COLORS[tone].text;
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1"
      style={{ backgroundColor: palette[TONE_COLORS[tone].tint] }}
    >
      {icon && <Icon icon={icon} size={12} color={color} strokeWidth={2.4} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
