import { View } from 'react-native';

import { mergeClasses } from '@/utils/classNames';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  isHighlighted?: boolean;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isHighlighted, isLarge }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center rounded-full',
        isLarge ? 'size-14' : 'size-10',
        isHighlighted ? 'bg-foreground' : 'bg-inset',
      )}
    >
      <Text
        variant={isLarge ? 'heading' : 'label'}
        color={isHighlighted ? 'background' : 'foreground'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
