import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 600;

/** True on a small screen or with a large font, where fixed rows would crowd out a list. */
export function useIsCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
