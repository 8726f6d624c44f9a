import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/content/Icon';
import { TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { EventCategory } from '@/http/generated/api.schemas';

import { CATEGORY_STYLES } from './eventCategories';

export function EventBanner({ category }: { category: EventCategory }) {
  const palette = usePalette();
  const { icon, tone } = CATEGORY_STYLES[category];
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View
      aria-hidden
      className="h-36 items-center justify-center overflow-hidden rounded-2xl"
      style={{ backgroundColor: palette[tint] }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 144"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <G fill={palette[text]}>
          <Circle cx={290} cy={38} r={18} opacity={0.16} />
          <Path d="M0 100Q70 70 160 98T360 84V144H0Z" opacity={0.1} />
          <Path d="M0 124Q110 100 210 120T360 112V144H0Z" opacity={0.14} />
          <Path
            d="M44 58l14 26h-7l12 24H47v10h-6v-10H25l12-24h-7ZM82 80l10 18h-5l8 16H84v6h-4v-6H69l8-16h-5ZM292 84l28 22h-7v22h-42v-22h-7Z"
            opacity={0.32}
          />
        </G>
      </Svg>
      <View className="size-20 items-center justify-center rounded-full bg-surface">
        <Icon icon={icon} size={36} color={text} />
      </View>
    </View>
  );
}
