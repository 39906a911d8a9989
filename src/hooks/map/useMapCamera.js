import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getAreaAtZoomLevel, getAreaSpan, getZoomLevel } from '../../utils/geo';

// Leaves room for a pin on the edge of the radius circle.
const RADIUS_MARGIN_FACTOR = 1.12;

/** A camera that fits `radiusKm` around a point, and fits it again when either changes. */
export function useMapCamera({ lat, lng }, radiusKm) {
  const { width } = useWindowDimensions();
  const fittedArea = useMemo(
    () => ({ center: { lat, lng }, radiusKm: radiusKm * RADIUS_MARGIN_FACTOR }),
    [lat, lng, radiusKm],
  );
  const [override, setOverride] = useState(null);
  const [zoomLevel, setZoomLevel] = useState(() => getZoomLevel(getAreaSpan(fittedArea), width));

  function showArea(area) {
    setOverride({ area, fittedArea });
  }

  return {
    area: override?.fittedArea === fittedArea ? override.area : fittedArea,
    zoomLevel,
    setZoomLevel,
    // A new object moves the camera back after the user has panned it.
    resetArea: () => showArea({ ...fittedArea }),
    zoomToPoint: (point, nextZoomLevel) =>
      showArea(getAreaAtZoomLevel(point, nextZoomLevel, width)),
  };
}
