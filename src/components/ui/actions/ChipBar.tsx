import { ScrollView } from 'react-native';

import type { ChoiceProps } from '@/components/ui/types';

import { Chip } from './Chip';

/** A single-select row of chips. It scrolls horizontally across the screen's full width. */
export function ChipBar<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          isSingleLine
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
