import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import type { Tone } from '@/constants/theme';
import { formatMoney } from '@/utils/money';

interface AmountHeadingProps {
  tile: { icon: LucideIcon; tone: Tone };
  title: string;
  amount: number;
  status: { label: string; tone: Tone };
}

/** The centred top of a bill or a payment. */
export function AmountHeading({ tile, title, amount, status }: AmountHeadingProps) {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <IconTile {...tile} isLarge />
      <Text role="heading" variant="header" className="mt-2 self-stretch text-center">
        {title}
      </Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amount)}
      </Text>
      <Badge {...status} />
    </View>
  );
}
