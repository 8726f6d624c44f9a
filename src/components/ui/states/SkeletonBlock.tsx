import { View } from 'react-native';

import { mergeClasses } from '@/utils/classNames';

/** A placeholder block. It has the size of a line of text unless `className` sets another. */
export function SkeletonBlock({ className }: { className?: string }) {
  return <View className={mergeClasses('h-3.5 rounded-lg bg-inset', className)} />;
}
