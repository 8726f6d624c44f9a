import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function CameraGridSkeleton() {
  return [0, 1, 2].map((rowIndex) => (
    <View key={rowIndex} className="flex-row gap-2">
      {[0, 1].map((columnIndex) => (
        <Card key={columnIndex} className="flex-1 p-0">
          <View className="aspect-[4/3] bg-inset" />
          <SkeletonBlock className="m-3 w-2/3" />
        </Card>
      ))}
    </View>
  ));
}
