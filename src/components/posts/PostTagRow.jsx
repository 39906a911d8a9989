import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import { formatRelativeTime } from '../../utils/dates';
import { AppText } from '../ui/AppText';

// With a larger font, the time moves below the tags, which would otherwise break inside a word.
const MAX_SINGLE_ROW_FONT_SCALE = 1.4;

/** The tags of a post, as `children`, beside the time since `createdAt`. */
export function PostTagRow({ createdAt, children }) {
  const { fontScale } = useWindowDimensions();
  const widthClassName = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? 'w-full' : 'min-w-[60%] flex-1';

  return (
    <View className="flex-row flex-wrap items-start gap-x-1.5">
      <View className={clsx('flex-row flex-wrap gap-1.5', widthClassName)}>{children}</View>
      <AppText variant="caption" color="muted" className="pt-[5px]">
        {formatRelativeTime(createdAt)}
      </AppText>
    </View>
  );
}
