import { useMemo } from 'react';
import { View } from 'react-native';

import { APPROXIMATE_AREA_RADIUS_KM } from '../../constants/map';
import { useServices } from '../../providers/ServicesProvider';

const CAMERA_RADIUS_KM = 0.4;

/** A still map of the approximate area around `point`. The text beside it names the area. */
export function AreaMap({ point }) {
  const { MapView } = useServices();
  const cameraArea = useMemo(() => ({ center: point, radiusKm: CAMERA_RADIUS_KM }), [point]);

  return (
    <View aria-hidden className="pointer-events-none h-[170px] bg-surface-muted">
      <MapView
        cameraArea={cameraArea}
        circle={{ center: point, radiusKm: APPROXIMATE_AREA_RADIUS_KM }}
      />
    </View>
  );
}
