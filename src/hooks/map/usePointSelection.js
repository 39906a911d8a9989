import { useState } from 'react';

import { DEFAULT_AREA } from '../../constants/map';
import { useLocateUser } from '../location/useLocateUser';

const CAMERA_RADIUS_KM = 0.8;

function getCameraArea(point) {
  return point ? { center: point, radiusKm: CAMERA_RADIUS_KM } : DEFAULT_AREA;
}

/** The point that is selected in the map picker, and the camera that follows it. */
export function usePointSelection(initialPoint) {
  const [point, setPoint] = useState(initialPoint);
  const [cameraArea, setCameraArea] = useState(() => getCameraArea(initialPoint));
  const locateMutation = useLocateUser();

  function centerOnPoint(nextPoint) {
    setPoint(nextPoint);
    setCameraArea(getCameraArea(nextPoint));
  }

  function selectTappedPoint(tappedPoint) {
    // A position that arrives late must not replace the user's own choice.
    locateMutation.reset();
    if (point) {
      setPoint(tappedPoint);
    } else {
      centerOnPoint(tappedPoint);
    }
  }

  function selectSteppedPoint(steppedPoint) {
    locateMutation.reset();
    centerOnPoint(steppedPoint);
  }

  function selectCurrentPoint() {
    locateMutation.mutate(undefined, {
      onSuccess: (position) => position.point && centerOnPoint(position.point),
    });
  }

  return {
    point,
    cameraArea,
    isLocating: locateMutation.isPending,
    locationStatus: locateMutation.data?.status,
    selectTappedPoint,
    selectSteppedPoint,
    selectCurrentPoint,
  };
}
