import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of every screen: the page color and the top safe area. */
export function Screen({ isSurface = false, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className={isSurface ? 'flex-1 bg-surface' : 'flex-1 bg-background'}
      style={{ paddingTop: insets.top }}
    >
      {children}
    </View>
  );
}
