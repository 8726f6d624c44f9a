import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/components/ui/content/BarChart';
import { Text } from '@/components/ui/content/Text';
import { formatValue, getTotalConsumption } from '@/domain/meters/readings';
import { useCalendar } from '@/hooks/useCalendar';
import type { MeterReadingResponse, ReceivedMeterUtility } from '@/http/generated/api.schemas';
import { capitalizeText } from '@/utils/dates';

const MIN_BAR_COUNT = 2;
const MAX_BAR_COUNT = 6;

interface ConsumptionChartProps {
  utility: ReceivedMeterUtility;
  /** Latest first. */
  readings: MeterReadingResponse[];
}

export function ConsumptionChart({ utility, readings }: ConsumptionChartProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const unit = t(`meters.units.${utility}`);
  const bars = readings
    .filter((reading) => reading.consumption !== null)
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map((reading) => {
      const value = getTotalConsumption(reading) ?? 0;
      return {
        value,
        label: capitalizeText(calendar.getMoment(reading.period).format('MMM')),
        valueLabel: formatValue(Number(value.toFixed(1))),
        description: `${calendar.formatMonth(reading.period)}: ${formatValue(value)} ${unit}`,
      };
    });

  if (bars.length < MIN_BAR_COUNT) {
    return null;
  }
  return (
    <View className="gap-3 border-t border-border pt-3">
      <Text variant="meta" color="muted">
        {t('meters.history.chart', { unit })}
      </Text>
      <BarChart bars={bars} />
    </View>
  );
}
