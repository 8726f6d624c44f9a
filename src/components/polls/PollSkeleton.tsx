import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function PollSkeleton() {
  return ['w-4/5', 'w-3/5'].map((width) => (
    <Card key={width} className="gap-3">
      <SkeletonBlock className="h-6 w-32 rounded-full" />
      <SkeletonBlock className={`h-6 ${width}`} />
      <SkeletonBlock className="h-1.5" />
      <SkeletonBlock className="h-3 w-1/2" />
    </Card>
  ));
}
