import { clsx } from 'clsx';
import { TextInput } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getContentDirection, getInputDirectionStyle } from '../../utils/direction';

/** An unframed, themed input whose text runs in its own direction unless `direction` is set. */
export function AppTextInput({
  value,
  direction = getContentDirection(value),
  className,
  ...props
}) {
  const colors = useThemeColors();

  return (
    <TextInput
      value={value}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.accent}
      className={clsx('font-heebo text-input text-foreground', className)}
      style={getInputDirectionStyle(direction)}
      {...props}
    />
  );
}
