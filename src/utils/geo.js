/**
 * @typedef {{lat: number, lng: number}} Point
 * @typedef {{center: Point, radiusKm: number}} Area
 */

/** The width of the whole world, in points, at zoom level 0. */
export const TILE_SIZE = 256;

const KM_PER_LATITUDE_DEGREE = 111.195;
const MAX_MAP_LATITUDE = 85;
const ROUNDED_DECIMAL_COUNT = 3;

function getKmPerLongitudeDegree({ lat }) {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Rounds `point` to about 100 m. */
export function roundPoint({ lat, lng }) {
  return {
    lat: Number(lat.toFixed(ROUNDED_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(ROUNDED_DECIMAL_COUNT)),
  };
}

/** Clamps the latitude to what a map can show, and wraps the longitude at the antimeridian. */
export function normalizePoint({ lat, lng }) {
  return {
    lat: Math.min(Math.max(lat, -MAX_MAP_LATITUDE), MAX_MAP_LATITUDE),
    lng: lng - 360 * Math.round(lng / 360),
  };
}

export function offsetPoint(point, { northKm, eastKm }) {
  return normalizePoint({
    lat: point.lat + northKm / KM_PER_LATITUDE_DEGREE,
    lng: point.lng + eastKm / getKmPerLongitudeDegree(point),
  });
}

/** A planar approximation, accurate for nearby points only. */
export function estimateDistanceKm(origin, target) {
  return Math.hypot(
    (origin.lat - target.lat) * KM_PER_LATITUDE_DEGREE,
    (origin.lng - target.lng) * getKmPerLongitudeDegree(origin),
  );
}

/** Returns the height and width of `area` in degrees. */
export function getAreaSpan({ center, radiusKm }) {
  return {
    latitudeDelta: (2 * radiusKm) / KM_PER_LATITUDE_DEGREE,
    longitudeDelta: (2 * radiusKm) / getKmPerLongitudeDegree(center),
  };
}

/** Returns the zoom level at which `longitudeDelta` degrees fill `width` points. */
export function getZoomLevel({ longitudeDelta }, width) {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeDelta));
}

/** Returns the area around `center` that fills `width` points at `zoomLevel`. */
export function getAreaAtZoomLevel(center, zoomLevel, width) {
  const longitudeDelta = (360 * width) / (TILE_SIZE * 2 ** zoomLevel);
  return { center, radiusKm: (longitudeDelta * getKmPerLongitudeDegree(center)) / 2 };
}
