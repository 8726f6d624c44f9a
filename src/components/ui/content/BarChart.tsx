import { View } from 'react-native';

import { mergeClasses } from '@/utils/classNames';

import { Text } from './Text';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

interface Bar {
  /** A few letters under the bar, such as `Apr`. */
  label: string;
  value: number;
  /** What a screen reader says for the bar, such as `April 2027: 412 kWh`. */
  description: string;
  /** A short figure above the bar. */
  valueLabel?: string;
}

/** Bars on a scale from zero to the largest `value`. The last one is accented. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  return (
    <View className="flex-row items-end gap-2">
      {bars.map(({ label, value, description, valueLabel }, index) => {
        const isLast = index === bars.length - 1;
        const height = maxValue ? (value / maxValue) * CHART_HEIGHT : 0;
        const textProps = {
          color: isLast ? 'foreground' : 'muted',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          className: 'text-center text-[12px] leading-[16px]',
        } as const;
        return (
          <View key={index} accessible role="img" aria-label={description} className="flex-1 gap-1">
            {!!valueLabel && <Text {...textProps}>{valueLabel}</Text>}
            <View
              className={mergeClasses('rounded-md', isLast ? 'bg-accent' : 'bg-muted opacity-30')}
              style={{ height: Math.max(height, MIN_BAR_HEIGHT) }}
            />
            <Text {...textProps}>{label}</Text>
          </View>
        );
      })}
    </View>
  );
}
