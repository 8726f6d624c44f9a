import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/fields/TextField';
import { computeConsumption, formatValue } from '@/domain/meters/readings';
import type { ReadingValues } from '@/hooks/meters/useReadingForm';

const REPLACEMENT_NAMES = {
  value: ['oldFinalValue', 'newInitialValue'],
  nightValue: ['oldFinalNightValue', 'newInitialNightValue'],
} as const;

interface ReadingFieldProps {
  control: Control<ReadingValues>;
  name: 'value' | 'nightValue';
  label: string;
  unit: string;
  previousValue: number | null;
}

/** One zone's input, with its previous value and the consumption computed from the input. */
export function ReadingField({ unit, previousValue, ...props }: ReadingFieldProps) {
  const { t } = useTranslation();
  const [oldFinalName, newInitialName] = REPLACEMENT_NAMES[props.name];
  const [text, dialChange, oldFinalText, newInitialText] = useWatch({
    control: props.control,
    name: [props.name, 'dialChange', oldFinalName, newInitialName],
  });
  const change = { dialChange, oldFinalText, newInitialText };
  const figures = [
    { label: t('meters.reading.previous'), value: previousValue },
    {
      label: t('meters.reading.consumption'),
      value: computeConsumption(text, previousValue, change),
    },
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
