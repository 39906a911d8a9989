import { offsetPoint } from '../../src/utils/geo';
import { clusterPins } from '../../src/utils/pinClusters';
import { HOME_POINT } from '../support/factories';

function buildPins(...offsetsKm) {
  return offsetsKm.map((eastKm, id) => ({
    id,
    point: offsetPoint(HOME_POINT, { northKm: 0, eastKm }),
  }));
}

test('returns no cluster without pins', () => {
  expect(clusterPins([], 13)).toEqual([]);
});

test('groups only the pins that overlap, in input order', () => {
  const clusters = clusterPins(buildPins(0.2, 2, 0), 13);

  expect(clusters.map(({ pins }) => pins.map(({ id }) => id))).toEqual([[0, 2], [1]]);
});

test('a cluster separates at its expansionZoomLevel', () => {
  const pins = buildPins(0, 0.2);
  const [{ expansionZoomLevel }] = clusterPins(pins, 13);

  expect(clusterPins(pins, expansionZoomLevel - 1)).toHaveLength(1);
  expect(clusterPins(pins, expansionZoomLevel)).toHaveLength(2);
});

test('pins on one point stay one complete cluster at the highest zoom level', () => {
  const pins = buildPins(...Array(12).fill(0));

  expect(clusterPins(pins, 21)).toMatchObject([{ pins, expansionZoomLevel: null }]);
});
