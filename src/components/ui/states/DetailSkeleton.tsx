import { Card } from '@/components/ui/content/Card';

import { RowsSkeleton } from './RowsSkeleton';
import { SkeletonBlock } from './SkeletonBlock';

/** A heading card above a few rows, the shape of most detail screens. */
export function DetailSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <SkeletonBlock className="h-6 w-24 rounded-full" />
        <SkeletonBlock className="h-7 w-3/4" />
        <SkeletonBlock className="w-1/2" />
      </Card>
      <RowsSkeleton rowCount={3} />
    </>
  );
}
