import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { formatMoney } from '@/utils/money';

interface AmountCardProps {
  label: string;
  amount: number;
  children?: ReactNode;
}

/** The main figure of a screen, on a card that is dark in both themes. */
export function AmountCard({ label, amount, children }: AmountCardProps) {
  return (
    <ThemeScope scheme="dark">
      <Card className="gap-4 rounded-[20px] p-5">
        <View className="gap-1">
          <Text variant="meta" color="muted">
            {label}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(amount)}
          </Text>
        </View>
        {children}
      </Card>
    </ThemeScope>
  );
}
