import { View } from 'react-native';

import { AppText } from './AppText';

/** A centered title with an optional sentence below it. */
export function Headline({ title, message, variant = 'title' }) {
  return (
    <View className="gap-2">
      <AppText role="heading" variant={variant} align="center">
        {title}
      </AppText>
      {message && (
        <AppText color="muted" align="center" className="w-full max-w-[310px] self-center">
          {message}
        </AppText>
      )}
    </View>
  );
}
