import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function FeedSkeleton() {
  return (
    <Skeleton count={4}>
      <Card className="gap-3">
        <View className="flex-row items-center justify-between">
          <SkeletonBlock className="h-6 w-24" />
          <SkeletonBlock className="h-3 w-14" />
        </View>
        <SkeletonBlock className="h-[18px] w-4/5" />
        <SkeletonBlock className="h-3 w-11/12" />
        <View className="flex-row items-center gap-2">
          <SkeletonBlock className="h-[30px] w-[30px]" />
          <SkeletonBlock className="h-3 w-24" />
        </View>
      </Card>
    </Skeleton>
  );
}
