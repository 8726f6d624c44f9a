import { View } from 'react-native';

import { RowGroup } from '@/components/ui/lists/RowGroup';

import { SkeletonBlock } from './SkeletonBlock';

export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_item, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <SkeletonBlock className="size-10 rounded-xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className={index % 2 ? 'w-1/2' : 'w-2/3'} />
            <SkeletonBlock className="h-3 w-1/3" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
