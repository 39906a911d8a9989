import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

export function MessagesSkeleton() {
  return (
    <Skeleton count={2}>
      <View className="h-16 w-3/5 rounded-card bg-surface" />
      <View className="h-12 w-2/5 rounded-card bg-surface" />
      <View className="h-16 w-3/5 self-end rounded-card bg-accent-soft" />
    </Skeleton>
  );
}
