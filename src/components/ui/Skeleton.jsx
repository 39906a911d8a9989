import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

/** `className` sets the block's size. */
export function SkeletonBlock({ className }) {
  return <View className={clsx('rounded-full bg-surface-muted', className)} />;
}

/** Repeats `children` `count` times, as one "Loading" element for screen readers. */
export function Skeleton({ count = 1, children }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="flex-1 gap-3 overflow-hidden px-4"
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="gap-3">
          {children}
        </View>
      ))}
    </View>
  );
}

/** The shape of a list whose rows have an avatar or icon and a few lines of text. */
export function RowsSkeleton({ count = 5 }) {
  return (
    <Skeleton count={count}>
      <Card className="flex-row items-center gap-3">
        <SkeletonBlock className="h-12 w-12" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-4 w-2/5" />
          <SkeletonBlock className="h-3 w-11/12" />
          <SkeletonBlock className="h-3 w-3/5" />
        </View>
      </Card>
    </Skeleton>
  );
}
