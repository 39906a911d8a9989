import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedFilters } from '../../../components/feed/FeedFilters';
import { MapNotice } from '../../../components/map/MapNotice';
import { PinMap } from '../../../components/map/PinMap';
import { Screen } from '../../../components/ui/Screen';
import { SHADOWS } from '../../../constants/theme';
import { usePins } from '../../../hooks/map/usePins';

export default function MapScreen() {
  const insets = useSafeAreaInsets();
  const pinsQuery = usePins();
  const [filtersHeight, setFiltersHeight] = useState(0);

  return (
    <Screen>
      <PinMap pins={pinsQuery.data?.results} topInset={insets.top + filtersHeight} />
      <View
        className="pt-3"
        onLayout={(event) => setFiltersHeight(event.nativeEvent.layout.height)}
      >
        <FeedFilters />
      </View>
      <View className="mx-4 rounded-field" style={SHADOWS.floating}>
        <MapNotice query={pinsQuery} />
      </View>
    </Screen>
  );
}
