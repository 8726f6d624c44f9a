import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import type { ColorToken } from '@/constants/theme';
import type { BillTotalsResponse } from '@/http/generated/api.schemas';
import { formatMoney, groupDigits } from '@/utils/money';

import { AmountCard } from './AmountCard';

export function MonthTotalsCard({ totals }: { totals: BillTotalsResponse }) {
  const { t } = useTranslation();
  const { billCount, paidCount, billedAmount, collectedAmount, pendingAmount, overdueAmount } =
    totals;
  const figures: { label: string; amount: number; color?: ColorToken }[] = [
    { label: t('bills.town.billed'), amount: billedAmount },
    { label: t('bills.town.pending'), amount: pendingAmount },
    {
      label: t('bills.town.overdue'),
      amount: overdueAmount,
      color: overdueAmount ? 'danger' : undefined,
    },
  ];
  return (
    <AmountCard label={t('bills.town.collected')} amount={collectedAmount}>
      <View className="gap-2">
        <ProgressBar fraction={collectedAmount / billedAmount} />
        <Text variant="meta" color="muted">
          {t('bills.town.paidCount', {
            paidCount: groupDigits(paidCount),
            billCount: groupDigits(billCount),
          })}
        </Text>
      </View>
      <View className="gap-1.5">
        {figures.map(({ label, amount, color }) => (
          <View key={label} className="flex-row flex-wrap justify-between gap-x-3">
            <Text color="muted">{label}</Text>
            <Text variant="label" color={color}>
              {formatMoney(amount)}
            </Text>
          </View>
        ))}
      </View>
    </AmountCard>
  );
}
