import { View } from 'react-native';

import { Headline } from './Headline';
import { IconBadge } from './IconBadge';

/** A Headline under a large icon, at the top of a screen that has one task. */
export function IconHeadline({ icon, tone, ...headlineProps }) {
  return (
    <View className="gap-3 px-2 pb-2">
      <View className="items-center">
        <IconBadge icon={icon} tone={tone} size={80} />
      </View>
      <Headline {...headlineProps} />
    </View>
  );
}
