import { Card } from '@/components/ui/content/Card';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

/** The skeleton of a screen that starts with an AmountHeading. */
export function AmountDetailSkeleton() {
  return (
    <>
      <Card className="items-center gap-3 py-6">
        <SkeletonBlock className="size-[72px] rounded-2xl" />
        <SkeletonBlock className="h-5 w-1/3" />
        <SkeletonBlock className="h-9 w-1/2" />
        <SkeletonBlock className="h-6 w-20 rounded-full" />
      </Card>
      <RowsSkeleton rowCount={3} />
    </>
  );
}
