import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function PostSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3.5">
        <SkeletonBlock className="h-6 w-24" />
        <SkeletonBlock className="h-6 w-4/5" />
        <SkeletonBlock className="h-3.5 w-full" />
        <SkeletonBlock className="h-3.5 w-full" />
        <SkeletonBlock className="h-3.5 w-3/5" />
      </Card>
      <Card className="flex-row items-center gap-3">
        <SkeletonBlock className="h-[52px] w-[52px]" />
        <SkeletonBlock className="h-4 w-1/2" />
      </Card>
      <Card className="gap-3.5">
        <View className="h-36 rounded-field bg-surface-muted" />
        <SkeletonBlock className="h-4 w-2/5" />
      </Card>
    </Skeleton>
  );
}
