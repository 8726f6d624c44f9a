import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import type { Tone } from '@/constants/theme';

interface ScreenIntroProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** The heading and explanation at the top of a screen. */
export function ScreenIntro({ icon, tone, title, message }: ScreenIntroProps) {
  return (
    <View className="items-center gap-1.5 px-4 pb-2 pt-2">
      <IconTile icon={icon} tone={tone} isLarge />
      <Text role="heading" variant="heading" className="mt-2 max-w-full text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
