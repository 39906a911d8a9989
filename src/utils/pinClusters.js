import Supercluster from 'supercluster';

import { TILE_SIZE } from './geo';

const CLUSTER_RADIUS_POINTS = 46;
// Pins that still overlap at this zoom level, within about 45 m, count as one point.
const MAX_CLUSTER_ZOOM_LEVEL = 17;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/**
 * @typedef {object} PinCluster
 * @property {import('./geo').Point} point
 * @property {object[]} pins One or more, in the order of the input.
 * @property {number | null} expansionZoomLevel Null when no zoom level separates `pins`.
 */

function toFeature({ point }, pinIndex) {
  return {
    type: 'Feature',
    properties: { pinIndex },
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
  };
}

function getPinIndexes(clusterIndex, feature) {
  const leaves = feature.properties.cluster
    ? clusterIndex.getLeaves(feature.id, Infinity)
    : [feature];
  return leaves.map((leaf) => leaf.properties.pinIndex).sort((first, second) => first - second);
}

function getExpansionZoomLevel(clusterIndex, feature) {
  if (!feature.properties.cluster) {
    return null;
  }
  const zoomLevel = clusterIndex.getClusterExpansionZoom(feature.id);
  return zoomLevel <= MAX_CLUSTER_ZOOM_LEVEL ? zoomLevel : null;
}

/**
 * Groups the `pins` that would overlap at `zoomLevel`.
 * @returns {PinCluster[]}
 */
export function clusterPins(pins, zoomLevel) {
  const clusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM_LEVEL,
  }).load(pins.map(toFeature));
  const indexZoomLevel = Math.min(Math.round(zoomLevel), MAX_CLUSTER_ZOOM_LEVEL);

  return clusterIndex.getClusters(WORLD_BOUNDS, indexZoomLevel).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    return {
      point: { lat, lng },
      pins: getPinIndexes(clusterIndex, feature).map((pinIndex) => pins[pinIndex]),
      expansionZoomLevel: getExpansionZoomLevel(clusterIndex, feature),
    };
  });
}
