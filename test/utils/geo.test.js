import {
  estimateDistanceKm,
  getAreaAtZoomLevel,
  getAreaSpan,
  getZoomLevel,
  offsetPoint,
  roundPoint,
} from '../../src/utils/geo';

const POINT = { lat: 32.08, lng: 34.78 };

test('roundPoint keeps 3 decimals', () => {
  expect(roundPoint({ lat: -33.86785, lng: 151.20732 })).toEqual({ lat: -33.868, lng: 151.207 });
});

test('offsetPoint moves by the given distances', () => {
  expect(estimateDistanceKm(POINT, offsetPoint(POINT, { northKm: 3, eastKm: -4 }))).toBeCloseTo(5);
});

test('offsetPoint wraps at the antimeridian', () => {
  const { lng } = offsetPoint({ lat: 0, lng: 179.5 }, { northKm: 0, eastKm: 111.195 });

  expect(lng).toBeCloseTo(-179.5);
});

test('offsetPoint stops at the top of the map', () => {
  expect(offsetPoint({ lat: 84.9, lng: 0 }, { northKm: 25, eastKm: 0 }).lat).toBe(85);
});

test('getAreaAtZoomLevel is the inverse of getZoomLevel', () => {
  expect(getZoomLevel(getAreaSpan(getAreaAtZoomLevel(POINT, 14, 390)), 390)).toBeCloseTo(14);
});
