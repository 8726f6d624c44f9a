import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { useCalendar } from '@/hooks/useCalendar';
import type { RequestReportResponse } from '@/http/generated/api.schemas';

const MAX_BAR_HEIGHT = 88;
const EMPTY_BAR_HEIGHT = 3;

/** The requests of each day. The part of a bar in the accent colour is those that ran late. */
export function DailyRequestChart({ report }: { report: RequestReportResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { days, total } = report;
  const unitHeight = MAX_BAR_HEIGHT / Math.max(...days.map((day) => day.receivedCount));
  const description = days
    .filter((day) => day.receivedCount > 0)
    .map((day) => `${calendar.formatDate(day.day)}: ${day.receivedCount}`)
    .join(', ');

  return (
    <ThemeScope scheme="dark">
      <Card className="gap-2 rounded-[20px] p-5">
        <View className="flex-row items-start justify-between gap-3">
          <View className="shrink">
            <Text variant="meta" color="muted">
              {t('serviceRequests.report.received')}
            </Text>
            <Text variant="hero">{total.receivedCount}</Text>
          </View>
          <View className="flex-row items-center gap-1.5">
            <View className="size-2 rounded-full bg-accent" />
            <Text variant="meta" color="muted">
              {t('serviceRequests.late')}
            </Text>
          </View>
        </View>
        <View accessible role="img" aria-label={description} className="flex-row items-end gap-0.5">
          {days.map(({ day, receivedCount, lateCount }) => (
            <View
              key={day}
              className={`flex-1 overflow-hidden rounded-sm ${receivedCount ? 'bg-foreground' : 'bg-border'}`}
              style={{ height: Math.max(receivedCount * unitHeight, EMPTY_BAR_HEIGHT) }}
            >
              <View className="bg-accent" style={{ height: lateCount * unitHeight }} />
            </View>
          ))}
        </View>
        <View aria-hidden className="flex-row justify-between">
          {[1, Math.ceil(days.length / 2), days.length].map((dayOfMonth) => (
            <Text key={dayOfMonth} variant="meta" color="muted">
              {dayOfMonth}
            </Text>
          ))}
        </View>
      </Card>
    </ThemeScope>
  );
}
