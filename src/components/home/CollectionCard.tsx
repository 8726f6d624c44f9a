import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useCollection } from '@/hooks/home/useHome';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoney } from '@/utils/money';

/** How much of the latest billed month has been paid. */
export function CollectionCard() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { data: totals, isLoading } = useCollection();
  if (!totals?.billedAmount) {
    return isLoading ? <SkeletonBlock className="h-32 rounded-2xl" /> : null;
  }
  const { billedAmount, collectedAmount, overdueAmount, period } = totals;
  const fraction = collectedAmount / billedAmount;

  return (
    <ThemeScope scheme="dark">
      <Card onPress={() => router.push('/bills')} className="gap-2">
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <Text variant="meta" color="muted">
              {t('home.collection.label', { month: calendar.formatMonth(period) })}
            </Text>
            <Text
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-[26px] leading-[34px]"
            >
              {formatMoney(collectedAmount)}
            </Text>
          </View>
          <Text variant="heading" color="accent" className="pb-0.5">
            {Math.floor((collectedAmount * 100) / billedAmount)}%
          </Text>
        </View>
        <ProgressBar fraction={fraction} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="meta" color="muted">
            {t('home.collection.billed', { amount: formatMoney(billedAmount) })}
          </Text>
          {overdueAmount > 0 && (
            <Text variant="meta" color="danger">
              {t('home.collection.overdue', { amount: formatMoney(overdueAmount) })}
            </Text>
          )}
        </View>
      </Card>
    </ThemeScope>
  );
}
