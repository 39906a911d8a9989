import { normalizePoint, TILE_SIZE } from '../../../src/utils/geo';

const RADIANS_PER_DEGREE = Math.PI / 180;

function toMercator({ lat, lng }) {
  return { x: lng * RADIANS_PER_DEGREE, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) };
}

function fromMercator({ x, y }) {
  return normalizePoint({
    lat: Math.atan(Math.sinh(-y)) / RADIANS_PER_DEGREE,
    lng: x / RADIANS_PER_DEGREE,
  });
}

/** Converts between points and pixels for a camera whose center is drawn at `centerPixel`. */
export function createProjection({ center, zoomLevel }, centerPixel) {
  const pixelsPerRadian = (TILE_SIZE * 2 ** zoomLevel) / (2 * Math.PI);
  const origin = toMercator(center);

  return {
    toPixel(point) {
      const { x, y } = toMercator(point);
      return {
        x: centerPixel.x + (x - origin.x) * pixelsPerRadian,
        y: centerPixel.y + (y - origin.y) * pixelsPerRadian,
      };
    },

    toPoint({ x, y }) {
      return fromMercator({
        x: origin.x + (x - centerPixel.x) / pixelsPerRadian,
        y: origin.y + (y - centerPixel.y) / pixelsPerRadian,
      });
    },
  };
}
