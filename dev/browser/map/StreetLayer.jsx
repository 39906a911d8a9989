import { useId } from 'react';
import { useColorScheme } from 'react-native';

const PALETTES = {
  light: { land: '#E6EBEF', street: '#FFFFFF', park: '#CBE8D0', water: '#B9DAF4', sand: '#F4EDDA' },
  dark: { land: '#0F1621', street: '#212C3D', park: '#173428', water: '#0D2843', sand: '#262B30' },
};

const PATTERN_SIZE = 720;
const GRID_ANGLE_DEGREES = 14;
const AVENUE_OFFSETS = [10, 190, 350, 550];
const STREET_OFFSETS = [55, 100, 145, 245, 295, 400, 450, 500, 610, 670];
const PARKS = [
  { x: 55, y: 10, width: 135, height: 90 },
  { x: 610, y: 190, width: 60, height: 105 },
  { x: 100, y: 500, width: 45, height: 50 },
  { x: 350, y: 350, width: 100, height: 100 },
];

// A rough outline of the sea off Tel Aviv, as [lat, lng]. The streets and parks are invented.
const SEA_OUTLINE = [
  [31.3, 30],
  [31.3, 34.2],
  [31.8, 34.63],
  [32.035, 34.741],
  [32.054, 34.749],
  [32.061, 34.757],
  [32.075, 34.762],
  [32.105, 34.772],
  [32.33, 34.845],
  [33.1, 35.08],
  [36, 35.8],
  [36, 30],
];

function buildGridPath(offsets) {
  return offsets
    .map((offset) => `M${offset} 0V${PATTERN_SIZE}M0 ${offset}H${PATTERN_SIZE}`)
    .join('');
}

/** SVG content: a street grid that is fixed to `anchorPoint` and redrawn at each zoom level. */
export function StreetLayer({ projection, zoomLevel, anchorPoint }) {
  const patternId = useId();
  const palette = PALETTES[useColorScheme()];
  const anchor = projection.toPixel(anchorPoint);
  const scale = 2 ** (zoomLevel - Math.round(zoomLevel));
  const seaPixels = SEA_OUTLINE.map(([lat, lng]) => projection.toPixel({ lat, lng }));

  return (
    <>
      <pattern
        id={patternId}
        width={PATTERN_SIZE}
        height={PATTERN_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${anchor.x} ${anchor.y}) rotate(${GRID_ANGLE_DEGREES}) scale(${scale})`}
      >
        <path d={buildGridPath(STREET_OFFSETS)} stroke={palette.street} strokeWidth={2.5} />
        {PARKS.map((park) => (
          <rect key={park.x} {...park} rx={4} fill={palette.park} />
        ))}
        <path d={buildGridPath(AVENUE_OFFSETS)} stroke={palette.street} strokeWidth={8} />
      </pattern>
      <rect width="100%" height="100%" fill={palette.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <polygon
        points={seaPixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={palette.water}
        stroke={palette.sand}
        strokeWidth={6}
        strokeLinejoin="round"
      />
    </>
  );
}
