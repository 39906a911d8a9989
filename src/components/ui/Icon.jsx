import { Ionicons } from '@react-native-vector-icons/ionicons';
import { I18nManager } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';

const DIRECTIONAL_ICON_PATTERN = /^(arrow-(back|forward|undo)|chevron-(back|forward)|send|log-out)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }) {
  const colors = useThemeColors();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICON_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && MIRRORED_STYLE}
    />
  );
}
