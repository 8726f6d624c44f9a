import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function MetersSkeleton() {
  return Array.from({ length: 3 }, (_item, index) => (
    <Card key={index} className="gap-4">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="size-10 rounded-xl" />
        <SkeletonBlock className="w-1/3" />
      </View>
      <SkeletonBlock className="h-7 w-1/2" />
      <SkeletonBlock className="h-11 rounded-xl" />
    </Card>
  ));
}
