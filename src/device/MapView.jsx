import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { CIRCLE_COLORS } from '../constants/map';
import { TRANSITION_DURATION_MS } from '../constants/theme';
import { getAreaSpan, getZoomLevel } from '../utils/geo';

/**
 * @typedef {import('../utils/geo').Area} Area
 * @typedef {import('../utils/geo').Point} Point
 *
 * @typedef {object} MapMarker
 * @property {string} id Must change with `content`, which Android draws once into a bitmap.
 * @property {Point} point
 * @property {import('react').ReactNode} content
 * @property {string} label Read by screen readers.
 * @property {() => void} [onPress] A marker without it is drawn below the others.
 *
 * @typedef {object} MapViewProps
 * @property {Area} cameraArea The camera moves to fit it whenever it is a new object.
 * @property {Area} [circle]
 * @property {MapMarker[]} [markers]
 * @property {{top: number, bottom: number}} [padding] The edges that other views cover.
 * @property {(point: Point) => void} [onPress]
 * @property {(zoomLevel: number) => void} [onZoomChange] For a map as wide as the window.
 */

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toRegion(area) {
  return { ...toCoordinate(area.center), ...getAreaSpan(area) };
}

/**
 * Fills its parent.
 * @param {MapViewProps} props
 */
export function MapView(props) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Android reads the color scheme only when it creates the map, and never in lite mode.
  return <ThemedMap key={colorScheme} colorScheme={colorScheme} {...props} />;
}

function ThemedMap({
  colorScheme,
  cameraArea,
  circle,
  markers = [],
  padding,
  onPress,
  onZoomChange,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { width } = useWindowDimensions();
  const animationDurationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;

  useEffect(() => {
    // Android drops a camera command that arrives before the map is ready.
    if (isReady) {
      mapRef.current.animateToRegion(toRegion(cameraArea), animationDurationMs);
    }
  }, [isReady, cameraArea, animationDurationMs]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function handleRegionChange({ longitudeDelta }) {
    // The delta is negative on Android when the view spans the antimeridian.
    const span = { longitudeDelta: longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360 };
    onZoomChange?.(getZoomLevel(span, width));
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(cameraArea)}
      userInterfaceStyle={colorScheme}
      mapPadding={isReady ? { ...NO_PADDING, ...padding } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // On Android, a tap on a park or a shop fires this event instead of onPress.
      onPoiClick={handlePress}
      onRegionChangeComplete={handleRegionChange}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={CIRCLE_COLORS.fill}
          strokeColor={CIRCLE_COLORS.stroke}
        />
      )}
      {markers.map((marker) => (
        <CustomMarker key={marker.id} {...marker} />
      ))}
    </NativeMapView>
  );
}

// tracksViewChanges stays on: the library stops redrawing a marker once its content is laid out.
function CustomMarker({ point, label, content, onPress }) {
  const markerRef = useRef(null);

  function handlePress() {
    // TalkBack reads only `title`, which also opens a callout.
    markerRef.current.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinate(point)}
      anchor={CENTER_ANCHOR}
      title={label}
      zIndex={onPress ? 1 : 0}
      stopPropagation
      onPress={handlePress}
    >
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
