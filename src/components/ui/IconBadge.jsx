import { View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { Icon } from './Icon';

/** A `tone` is a color name that has a `-soft` background in constants/colors.json. */
export function IconBadge({ icon, tone = 'accent', size = 36, isSquare = false }) {
  const colors = useThemeColors();

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: isSquare ? size / 3 : size / 2,
        backgroundColor: colors[`${tone}-soft`],
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
