import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CIRCLE_COLORS } from '../../../src/constants/map';
import { getAreaSpan, getZoomLevel, offsetPoint } from '../../../src/utils/geo';
import { createProjection } from './projection';
import { StreetLayer } from './StreetLayer';

const MIN_ZOOM_LEVEL = 3;
const MAX_ZOOM_LEVEL = 19;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;
const MAX_TAP_MOVEMENT_PIXELS = 5;
const NO_PADDING = { top: 0, bottom: 0 };

/** A drawn map with the props of src/device/MapView.jsx. Drag to pan, and scroll to zoom. */
export function MapView(props) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers has no size.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return (
    <View dir="ltr" onLayout={handleLayout} style={[StyleSheet.absoluteFill, { overflow: 'clip' }]}>
      {size && <SizedMap size={size} {...props} />}
    </View>
  );
}

/** The camera fits `cameraArea` until it is moved, and again when `cameraArea` changes. */
function useCamera(cameraArea, visibleSide) {
  const [movedCamera, setMovedCamera] = useState(null);
  const fittedCamera = {
    cameraArea,
    center: cameraArea.center,
    zoomLevel: getZoomLevel(getAreaSpan(cameraArea), visibleSide),
  };
  const camera = movedCamera?.cameraArea === cameraArea ? movedCamera : fittedCamera;

  return [camera, (changes) => setMovedCamera({ ...camera, ...changes })];
}

function SizedMap({
  size,
  cameraArea,
  circle,
  markers = [],
  padding = NO_PADDING,
  onPress,
  onZoomChange,
}) {
  const visibleHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const centerPixel = { x: size.width / 2, y: padding.top + visibleHeight / 2 };
  const [camera, moveCamera] = useCamera(cameraArea, Math.min(size.width, visibleHeight));
  const [anchorPoint] = useState(cameraArea.center);
  const dragStartRef = useRef(null);
  const projection = createProjection(camera, centerPixel);

  useEffect(() => {
    onZoomChange?.(camera.zoomLevel);
  }, [camera.zoomLevel, onZoomChange]);

  function startDrag({ currentTarget, pointerId, clientX, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    dragStartRef.current = { x: clientX, y: clientY, projection };
  }

  function continueDrag({ currentTarget, pointerId, clientX, clientY }) {
    if (currentTarget.hasPointerCapture(pointerId)) {
      const start = dragStartRef.current;
      const pixel = { x: centerPixel.x + start.x - clientX, y: centerPixel.y + start.y - clientY };
      moveCamera({ center: start.projection.toPoint(pixel) });
    }
  }

  function handleClick({ currentTarget, clientX, clientY }) {
    const start = dragStartRef.current;
    if (Math.hypot(clientX - start.x, clientY - start.y) <= MAX_TAP_MOVEMENT_PIXELS) {
      const bounds = currentTarget.getBoundingClientRect();
      onPress?.(projection.toPoint({ x: clientX - bounds.x, y: clientY - bounds.y }));
    }
  }

  function handleWheel({ deltaY }) {
    const zoomLevel = camera.zoomLevel - deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
    moveCamera({ zoomLevel: Math.min(Math.max(zoomLevel, MIN_ZOOM_LEVEL), MAX_ZOOM_LEVEL) });
  }

  return (
    <>
      <svg
        data-testid="map"
        width={size.width}
        height={size.height}
        style={{ cursor: 'grab', touchAction: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onClick={handleClick}
        onWheel={handleWheel}
      >
        <StreetLayer
          projection={projection}
          zoomLevel={camera.zoomLevel}
          anchorPoint={anchorPoint}
        />
        {circle && <AreaCircle area={circle} projection={projection} />}
      </svg>
      {markers.map((marker) => (
        <Marker key={marker.id} {...marker} pixel={projection.toPixel(marker.point)} />
      ))}
    </>
  );
}

function AreaCircle({ area, projection }) {
  const center = projection.toPixel(area.center);
  const top = projection.toPixel(offsetPoint(area.center, { northKm: area.radiusKm, eastKm: 0 }));

  return <circle cx={center.x} cy={center.y} r={center.y - top.y} {...CIRCLE_COLORS} />;
}

function Marker({ pixel, label, content, onPress }) {
  const position = { position: 'absolute', left: pixel.x, top: pixel.y, translate: '-50% -50%' };

  if (!onPress) {
    return (
      <div role="img" aria-label={label} style={{ ...position, pointerEvents: 'none' }}>
        {content}
      </div>
    );
  }
  return (
    <button aria-label={label} style={{ ...position, zIndex: 1 }} onClick={onPress}>
      {content}
    </button>
  );
}
