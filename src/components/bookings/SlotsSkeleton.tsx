import { View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

const ROW_KEYS = [0, 1, 2];
const COLUMN_KEYS = [0, 1, 2, 3];

/** `hasFilters` adds the shapes of the facility chips and the day strip. */
export function SlotsSkeleton({ hasFilters }: { hasFilters?: boolean }) {
  return (
    <>
      {hasFilters && <SkeletonBlock className="my-1 h-9 w-3/4 rounded-full" />}
      {hasFilters && <SkeletonBlock className="h-16 rounded-2xl" />}
      {ROW_KEYS.map((rowKey) => (
        <View key={rowKey} className="gap-3 pt-3">
          <SkeletonBlock className="w-20" />
          <View className="flex-row gap-2">
            {COLUMN_KEYS.map((columnKey) => (
              <SkeletonBlock key={columnKey} className="h-[52px] flex-1 rounded-xl" />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}
