import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function AmountCardSkeleton() {
  return (
    <Card className="gap-3 rounded-[20px] p-5">
      <SkeletonBlock className="w-1/3" />
      <SkeletonBlock className="h-9 w-2/3" />
      <SkeletonBlock className="h-28" />
    </Card>
  );
}
