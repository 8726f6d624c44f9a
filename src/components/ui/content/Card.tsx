import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { mergeClasses } from '@/utils/classNames';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className }: CardProps) {
  const cardClassName = mergeClasses(
    'overflow-hidden rounded-2xl border border-border bg-surface p-4',
    className,
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={cardClassName}>
      {children}
    </Touchable>
  ) : (
    <View className={cardClassName}>{children}</View>
  );
}
