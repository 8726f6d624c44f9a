import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/utils/classNames';

/** A button with pressed feedback. Without `aria-label`, its text is its label. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable role="button" {...props} className={mergeClasses('active:opacity-70', className)} />
  );
}
