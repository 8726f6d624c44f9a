import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { mergeClasses } from '@/utils/classNames';

import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  /** Truncates a long label, for a scrolling row that gives it no width to wrap in. */
  isSingleLine?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'radio', isSelected, isSingleLine, onPress }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-h-11 justify-center py-1',
        isSingleLine ? 'max-w-72' : 'max-w-full',
      )}
    >
      <View
        className={mergeClasses(
          'rounded-[18px] px-4 py-2',
          isSelected ? 'bg-foreground' : 'bg-inset',
        )}
      >
        <Text
          numberOfLines={isSingleLine ? 1 : undefined}
          color={isSelected ? 'background' : 'foreground'}
          className="font-medium text-[14px] leading-[20px]"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
