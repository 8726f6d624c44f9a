import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatCardProps {
  icon: LucideIcon;
  label: string;
  value: string;
  note?: string;
  noteColor?: ColorToken;
  onPress?: () => void;
}

/** A figure with its label. Place two in a TileRow. */
export function StatCard({
  icon,
  label,
  value,
  note,
  noteColor = 'muted',
  onPress,
}: StatCardProps) {
  return (
    <Card onPress={onPress} className="flex-1 p-3.5">
      <View className="mb-1.5 flex-row items-center gap-2">
        <Icon icon={icon} size={16} color="muted" />
        <Text variant="meta" color="muted" className="flex-1">
          {label}
        </Text>
      </View>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {!!note && (
        <Text variant="meta" color={noteColor}>
          {note}
        </Text>
      )}
    </Card>
  );
}
