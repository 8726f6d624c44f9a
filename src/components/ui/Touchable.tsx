import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A button with pressed feedback. Without `aria-label`, its text is its label. */
export function Touchable({ className, ...props }: PressableProps) {
  return <Pressable role="button" {...props} className={twMerge('active:opacity-70', className)} />;
}
