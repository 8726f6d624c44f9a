import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function PostSkeleton() {
  return (
    <Card className="p-0">
      <SkeletonBlock className="h-36 rounded-none" />
      <View className="gap-3 p-4">
        <SkeletonBlock className="h-3 w-1/3" />
        <SkeletonBlock className="h-5 w-4/5" />
        <SkeletonBlock />
      </View>
    </Card>
  );
}
