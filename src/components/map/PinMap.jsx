import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedFilters } from '../../hooks/feed/useFeedFilters';
import { useViewerLocation } from '../../hooks/location/useViewerLocation';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useServices } from '../../providers/ServicesProvider';
import { clusterPins } from '../../utils/pinClusters';
import { MapButton } from './MapButton';
import { createClusterMarker, createViewerMarker } from './markers';
import { PinListSheet } from './PinListSheet';

/** Shows `pins` inside the Feed's radius. `topInset` is the height that the filters cover. */
export function PinMap({ pins, topInset }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const bottomInset = useBottomInset();
  const viewerLocation = useViewerLocation();
  const { radiusKm } = useFeedFilters();
  const camera = useMapCamera(viewerLocation.point, radiusKm);
  const clusters = useMemo(
    () => clusterPins(pins ?? [], camera.zoomLevel),
    [pins, camera.zoomLevel],
  );
  const [listedPins, setListedPins] = useState(null);

  function openPost(pin) {
    setListedPins(null);
    router.navigate(`/posts/${pin.id}`);
  }

  function openCluster(cluster) {
    if (cluster.pins.length === 1) {
      openPost(cluster.pins[0]);
    } else if (cluster.expansionZoomLevel === null) {
      setListedPins(cluster.pins);
    } else {
      camera.zoomToPoint(cluster.point, cluster.expansionZoomLevel);
    }
  }

  const clusterMarkers = clusters.map((cluster) => ({
    ...createClusterMarker(cluster),
    onPress: () => openCluster(cluster),
  }));

  return (
    <>
      <MapView
        cameraArea={camera.area}
        circle={{ center: viewerLocation.point, radiusKm }}
        markers={[createViewerMarker(viewerLocation), ...clusterMarkers]}
        padding={{ top: topInset, bottom: bottomInset }}
        onZoomChange={camera.setZoomLevel}
      />
      <MapButton
        icon="locate"
        label={t('map.recenter')}
        onPress={camera.resetArea}
        className="end-4"
        style={{ bottom: bottomInset }}
      />
      {listedPins && (
        <PinListSheet pins={listedPins} onSelect={openPost} onClose={() => setListedPins(null)} />
      )}
    </>
  );
}
