import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/fields/TextField';
import { computeConsumption, formatValue } from '@/domain/meters/readings';
import type { ReadingValues } from '@/hooks/meters/useReadingForm';

interface ReadingFieldProps {
  control: Control<ReadingValues>;
  name: 'value' | 'nightValue';
  label: string;
  unit: string;
  previousValue: number | null;
  isMeterReplaced: boolean;
}

/** One zone's input, with its previous value and the consumption computed from the input. */
export function ReadingField({
  unit,
  previousValue,
  isMeterReplaced,
  ...props
}: ReadingFieldProps) {
  const { t } = useTranslation();
  const text = useWatch({ control: props.control, name: props.name });
  const consumption = computeConsumption(text, isMeterReplaced ? 0 : previousValue);
  const figures = [
    { label: t('meters.reading.previous'), value: previousValue },
    { label: t('meters.reading.consumption'), value: consumption },
  ];
  return (
    <View className="gap-1 pb-1">
      <TextField
        {...props}
        inputMode="decimal"
        placeholder={unit}
        className="font-semibold text-[22px]"
      />
      <View className="flex-row gap-2">
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="flex-1 rounded-xl bg-inset px-4 py-2">
            <Text variant="meta" color="muted">
              {label}
            </Text>
            <Text variant="label">
              {formatValue(value)}
              {value !== null && ` ${unit}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
