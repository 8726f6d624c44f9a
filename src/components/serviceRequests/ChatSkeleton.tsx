import { Card } from '@/components/ui/content/Card';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';

export function ChatSkeleton({ hasSummary }: { hasSummary?: boolean }) {
  return (
    <>
      {hasSummary && (
        <Card className="gap-4">
          <SkeletonBlock className="h-5 w-2/3" />
          <SkeletonBlock className="h-1" />
          <SkeletonBlock className="w-1/2" />
        </Card>
      )}
      <SkeletonBlock className="h-16 w-3/4 self-end rounded-2xl" />
      <SkeletonBlock className="h-24 w-3/4 rounded-2xl" />
      <SkeletonBlock className="h-11 w-1/2 self-end rounded-2xl" />
    </>
  );
}
