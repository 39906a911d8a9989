import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function RatingSkeleton() {
  return (
    <Skeleton>
      <View className="items-center gap-4">
        <SkeletonBlock className="h-24 w-24" />
        <SkeletonBlock className="h-6 w-4/5" />
        <SkeletonBlock className="h-4 w-3/5" />
        <SkeletonBlock className="h-12 w-64" />
      </View>
    </Skeleton>
  );
}
