import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function UserProfileSkeleton() {
  return (
    <Skeleton>
      <Card className="items-center gap-4 py-6">
        <SkeletonBlock className="h-[104px] w-[104px]" />
        <SkeletonBlock className="h-6 w-2/5" />
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-6 w-1/3" />
        <SkeletonBlock className="mt-3 h-10 w-4/5" />
      </Card>
      <Card className="gap-3">
        <SkeletonBlock className="h-4 w-2/5" />
        <SkeletonBlock className="h-3 w-11/12" />
        <SkeletonBlock className="h-3 w-3/5" />
      </Card>
    </Skeleton>
  );
}
