import { View } from 'react-native';

import { mergeClasses } from '@/utils/classNames';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={mergeClasses(
          'rounded-full px-4 py-2',
          isSelected ? 'bg-foreground' : 'bg-inset',
        )}
      >
        <Text
          color={isSelected ? 'background' : 'foreground'}
          className="font-medium text-[14px] leading-[20px]"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
