import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function EventsSkeleton() {
  return Array.from({ length: 4 }, (_item, index) => (
    <Card key={index} className="flex-row items-center gap-3 p-3.5">
      <SkeletonBlock className="size-12 rounded-xl" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="w-2/3" />
        <SkeletonBlock className="h-3 w-1/2" />
      </View>
    </Card>
  ));
}
