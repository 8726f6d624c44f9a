import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function ItemsSkeleton() {
  return Array.from({ length: 4 }, (_item, index) => (
    <Card key={index} className="flex-row items-center gap-3.5 p-2.5">
      <SkeletonBlock className="h-24 w-[34%] rounded-xl" />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-3 w-1/4" />
        <SkeletonBlock className="w-2/3" />
        <SkeletonBlock className="h-6 w-20 rounded-full" />
      </View>
    </Card>
  ));
}
