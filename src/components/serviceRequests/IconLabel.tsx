import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import type { ColorToken } from '@/constants/theme';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
}

export function IconLabel({ icon, label, color = 'muted' }: IconLabelProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} size={13} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </View>
  );
}
