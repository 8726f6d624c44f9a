import { View } from 'react-native';

import { RowGroup } from '@/components/ui/lists/RowGroup';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function FaqSkeleton() {
  return (
    <RowGroup>
      {['w-2/3', 'w-1/2', 'w-4/5', 'w-3/5', 'w-3/4'].map((width) => (
        <View key={width} className="h-14 justify-center px-4">
          <SkeletonBlock className={width} />
        </View>
      ))}
    </RowGroup>
  );
}
