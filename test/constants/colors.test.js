import colors from '../../src/constants/colors.json';

const MIN_CONTRAST_RATIO = 4.5;

const TONES = Object.keys(colors.light).filter((name) => `${name}-soft` in colors.light);
const TEXT_COLOR_PAIRS = [
  ...['foreground', 'muted', 'accent', 'danger'].flatMap((textColor) => [
    [textColor, 'background'],
    [textColor, 'surface-muted'],
  ]),
  ...['foreground', 'muted', ...TONES].map((textColor) => [textColor, 'surface']),
  ...TONES.map((tone) => [tone, `${tone}-soft`]),
  ['white', 'accent-solid'],
  ['white', 'danger-solid'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((byte) => Number.parseInt(byte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every %s text color has enough contrast', (scheme) => {
  const failingPairs = TEXT_COLOR_PAIRS.filter(
    (names) => getContrastRatio(names.map((name) => colors[scheme][name])) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test('both schemes define the same colors', () => {
  expect(Object.keys(colors.dark)).toEqual(Object.keys(colors.light));
});
