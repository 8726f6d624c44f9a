import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import type { ChoiceProps } from '@/components/ui/types';
import { mergeClasses } from '@/utils/classNames';

import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-3xl bg-inset">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-1"
          >
            <View
              className={mergeClasses(
                'flex-1 justify-center rounded-[20px] border px-1 py-1',
                isSelected ? 'border-border bg-raised' : 'border-transparent',
              )}
            >
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                color={isSelected ? 'foreground' : 'muted'}
                className={mergeClasses(
                  'text-center text-[14px] leading-[18px]',
                  isSelected ? 'font-semibold' : 'font-medium',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
