/** Covers the offset that the server adds to a post's point, and the rounding of a position. */
export const APPROXIMATE_AREA_RADIUS_KM = 0.25;

/** Central Tel Aviv: where the picker opens when nothing is known about the user's location. */
export const DEFAULT_AREA = { center: { lat: 32.075, lng: 34.785 }, radiusKm: 3 };

export const CIRCLE_COLORS = {
  fill: 'rgba(59, 118, 240, 0.14)',
  stroke: 'rgba(59, 118, 240, 0.7)',
};
