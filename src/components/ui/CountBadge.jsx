import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** `className` sets the background color. Renders nothing for a `count` of 0. */
export function CountBadge({ count, label, className = 'bg-accent-solid' }) {
  if (!count) {
    return null;
  }
  return (
    <View className={clsx('min-h-5 min-w-5 justify-center rounded-full px-1.5', className)}>
      <AppText
        aria-label={label}
        variant="caption"
        weight="medium"
        color="white"
        align="center"
        direction="ltr"
        maxFontSizeMultiplier={1.4}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
