import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import type { Tone } from '@/constants/theme';

interface GateTileProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  count?: number;
  onPress: () => void;
}

/** A large target for a guard's thumb. Place two in a TileRow. */
export function GateTile({ icon, label, tone = 'neutral', count, onPress }: GateTileProps) {
  return (
    <Card onPress={onPress} className="min-h-[104px] flex-1 justify-between gap-2 p-3.5">
      <View className="flex-row items-center justify-between">
        <IconTile icon={icon} tone={tone} />
        {count !== undefined && <Text variant="title">{count}</Text>}
      </View>
      <Text variant="label" color={tone === 'danger' ? 'danger' : 'foreground'}>
        {label}
      </Text>
    </Card>
  );
}
