import { act, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

/** The MapView service without a map: each marker is a labeled element. */
export function StaticMapView(props) {
  return (
    <View testID="map" mapProps={props}>
      {props.markers?.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Returns the props of the most recently mounted map. */
export function getMapProps() {
  return screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1).props.mapProps;
}

export function pressMap(point) {
  return act(async () => getMapProps().onPress(point));
}

export function zoomMap(zoomLevel) {
  return act(async () => getMapProps().onZoomChange(zoomLevel));
}
