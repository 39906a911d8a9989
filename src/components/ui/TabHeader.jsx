import { View } from 'react-native';

import { AppText } from './AppText';

/** The large title of a tab. `children` are the actions at its end. */
export function TabHeader({ title, children }) {
  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-between gap-2 px-4 py-3">
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </View>
  );
}
