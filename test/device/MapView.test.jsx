import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Text, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MapView } from '../../src/device/MapView';

const mockCommands = { animateToRegion: jest.fn(), hideCallout: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle, createElement: createNode } = jest.requireActual('react');

  function createMockComponent(testID) {
    return function MockComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return createNode('View', { testID, ...props });
    };
  }
  return {
    __esModule: true,
    default: createMockComponent('map'),
    Circle: createMockComponent('circle'),
    Marker: createMockComponent('marker'),
  };
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

// One degree is 111.195 km at the equator, and half as wide at latitude 60.
const AREA = { center: { lat: 60, lng: 10 }, radiusKm: 111.195 / 2 };
const REGION = { latitude: 60, longitude: 10, latitudeDelta: 1, longitudeDelta: expect.closeTo(2) };

function getNativeMap() {
  return screen.getByTestId('map');
}

function renderMarker(onPress) {
  const marker = {
    id: '1',
    point: AREA.center,
    label: 'Fix a tap',
    content: <Text>Pin</Text>,
    onPress,
  };
  render(<MapView cameraArea={AREA} markers={[marker]} />);
  return screen.getByTestId('marker');
}

beforeEach(() => {
  useColorScheme.mockReturnValue('light');
  useReducedMotion.mockReturnValue(false);
});

test('opens on the region of cameraArea', () => {
  render(<MapView cameraArea={AREA} />);

  expect(getNativeMap().props.initialRegion).toEqual(REGION);
});

test('defers a camera move until the map is ready', () => {
  render(<MapView cameraArea={{ ...AREA, radiusKm: 1 }} />);
  screen.rerender(<MapView cameraArea={AREA} />);
  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();

  fireEvent(getNativeMap(), 'mapReady');

  expect(mockCommands.animateToRegion.mock.calls).toEqual([[REGION, 220]]);
});

test('moves the camera only for a new cameraArea object', () => {
  render(<MapView cameraArea={AREA} />);
  fireEvent(getNativeMap(), 'mapReady');
  mockCommands.animateToRegion.mockClear();

  screen.rerender(<MapView cameraArea={AREA} />);
  screen.rerender(<MapView cameraArea={{ ...AREA }} />);

  expect(mockCommands.animateToRegion).toHaveBeenCalledTimes(1);
});

test('moves the camera without animation under Reduce Motion', () => {
  useReducedMotion.mockReturnValue(true);
  render(<MapView cameraArea={AREA} />);

  fireEvent(getNativeMap(), 'mapReady');

  expect(mockCommands.animateToRegion).toHaveBeenCalledWith(REGION, 0);
});

test.each(['press', 'poiClick'])('reports the point of a %s event', (eventName) => {
  const onPress = jest.fn();
  render(<MapView cameraArea={AREA} onPress={onPress} />);

  fireEvent(getNativeMap(), eventName, {
    nativeEvent: { coordinate: { latitude: 32, longitude: 34 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 32, lng: 34 });
});

test.each([45, -315])(
  'reports zoom level 4 for a longitudeDelta of %d at width 512',
  (longitudeDelta) => {
    Dimensions.set({ window: { width: 512, height: 900, scale: 1, fontScale: 1 } });
    const onZoomChange = jest.fn();
    render(<MapView cameraArea={AREA} onZoomChange={onZoomChange} />);

    fireEvent(getNativeMap(), 'regionChangeComplete', { longitudeDelta });

    expect(onZoomChange).toHaveBeenCalledWith(4);
  },
);

test('draws the circle in meters', () => {
  render(<MapView cameraArea={AREA} circle={{ center: AREA.center, radiusKm: 3 }} />);

  expect(screen.getByTestId('circle').props).toMatchObject({
    center: { latitude: 60, longitude: 10 },
    radius: 3000,
  });
});

test('centers a labeled marker on its point', () => {
  expect(renderMarker().props).toMatchObject({
    coordinate: { latitude: 60, longitude: 10 },
    anchor: { x: 0.5, y: 0.5 },
    title: 'Fix a tap',
  });
});

test('a marker press calls its handler and leaves no callout', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMarker(onPress));

  expect(onPress).toHaveBeenCalled();
  expect(mockCommands.hideCallout).toHaveBeenCalled();
});

test('creates a new native map when the color scheme changes', () => {
  render(<MapView cameraArea={AREA} />);
  const lightMap = getNativeMap();

  useColorScheme.mockReturnValue('dark');
  screen.rerender(<MapView cameraArea={AREA} />);

  expect(lightMap).not.toBeOnTheScreen();
  expect(getNativeMap()).toHaveProp('userInterfaceStyle', 'dark');
});
