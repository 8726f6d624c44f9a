import { View } from 'react-native';

import { mergeClasses } from '@/utils/classNames';

/** The placeholder of one line of text, or of any shape that `className` gives it. */
export function SkeletonBlock({ className }: { className?: string }) {
  return <View className={mergeClasses('h-3.5 rounded-lg bg-inset', className)} />;
}
