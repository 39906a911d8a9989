import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Headline } from './Headline';
import { IconBadge } from './IconBadge';
import { OrbitIllustration } from './OrbitIllustration';

/** With a `tone`, a plain badge replaces the illustration. `children` are the actions. */
export function EmptyState({ icon, tone, title, message, refreshProps, children }) {
  const { height } = useWindowDimensions();
  const illustrationSize = height * (useIsCompactLayout() ? 0.22 : 0.27);
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View
        className="grow items-center justify-center gap-4 px-6 pt-2"
        style={{ paddingBottom: bottomInset }}
      >
        {tone ? (
          <IconBadge icon={icon} tone={tone} size={88} />
        ) : (
          <OrbitIllustration icon={icon} size={illustrationSize} />
        )}
        <Headline title={title} message={message} />
        <View className="min-w-[168px] gap-1">{children}</View>
      </View>
    </ScrollView>
  );
}
