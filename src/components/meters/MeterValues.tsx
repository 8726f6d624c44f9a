import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { formatValue } from '@/domain/meters/readings';
import type { MeterResponse } from '@/http/generated/api.schemas';

const STATUS_TONES = { due: 'warning', submitted: 'success', inactive: 'neutral' } as const;

function getStatus({ active, isDue }: MeterResponse): keyof typeof STATUS_TONES {
  if (!active) {
    return 'inactive';
  }
  return isDue ? 'due' : 'submitted';
}

/** The last value of each zone, and the state of this month's reading. */
export function MeterValues({ meter }: { meter: MeterResponse }) {
  const { t } = useTranslation();
  const status = getStatus(meter);
  const unit = t(`meters.units.${meter.utility}`);
  const zones = meter.hasNightZone
    ? [
        { label: t('meters.zones.day'), value: meter.lastValue },
        { label: t('meters.zones.night'), value: meter.lastNightValue },
      ]
    : [{ label: t('meters.lastReading'), value: meter.lastValue }];

  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View className="shrink flex-row flex-wrap gap-x-5">
        {zones.map(({ label, value }) => (
          <View key={label}>
            <Text variant="meta" color="muted">
              {label}, {unit}
            </Text>
            <Text variant="heading" className="text-[24px] leading-[30px]">
              {formatValue(value)}
            </Text>
          </View>
        ))}
      </View>
      <Badge label={t(`meters.statuses.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
}
