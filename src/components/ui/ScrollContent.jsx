import { ScrollView, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';

/** A scrolling column of cards with the page margins. For text inputs, use FormContent. */
export function ScrollContent({ children }) {
  const bottomInset = useBottomInset();

  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow gap-3 px-4" style={{ paddingBottom: bottomInset }}>
        {children}
      </View>
    </ScrollView>
  );
}
