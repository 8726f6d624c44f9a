import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { type Tone, TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Notice({ icon, title, message, tone = 'neutral', onPress }: NoticeProps) {
  const palette = usePalette();
  const { text, tint } = TONE_COLORS[tone];
  const content = (
    <View
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl px-3.5 py-2.5"
      style={{ backgroundColor: palette[tint] }}
    >
      <Icon icon={icon} size={18} color={text} />
      <View className="flex-1">
        {!!title && (
          <Text variant="label" color={text}>
            {title}
          </Text>
        )}
        <Text variant="meta" color={text} className="font-medium">
          {message}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color={text} />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}
