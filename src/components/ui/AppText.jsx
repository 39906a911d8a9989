import { clsx } from 'clsx';
import { Text } from 'react-native';

import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getLayoutDirection } from '../../utils/direction';

const VARIANTS = {
  display: { className: 'text-display', weight: 'bold', maxFontScale: MAX_TITLE_FONT_SCALE },
  title: { className: 'text-title', weight: 'bold', maxFontScale: MAX_TITLE_FONT_SCALE },
  heading: { className: 'text-heading', weight: 'medium' },
  body: { className: 'text-body', weight: 'regular' },
  label: { className: 'text-label', weight: 'medium' },
  small: { className: 'text-label', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
};

const WEIGHT_CLASSES = {
  regular: 'font-heebo',
  medium: 'font-heebo-medium',
  bold: 'font-heebo-bold',
};

// Text swaps left and right in a right-to-left layout.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

/** `color` is a name from constants/colors.json. For text that users write, use UserText. */
export function AppText({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  align = 'start',
  direction = getLayoutDirection(),
  className,
  ...props
}) {
  const colors = useThemeColors();

  return (
    <Text
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        ALIGN_CLASSES[align],
        className,
      )}
      maxFontSizeMultiplier={VARIANTS[variant].maxFontScale ?? MAX_FONT_SCALE}
      style={{ color: colors[color], writingDirection: direction }}
      {...props}
    />
  );
}
