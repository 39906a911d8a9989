import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { CATEGORY_STYLES } from '../../constants/categories';
import { useThemeColors } from '../../hooks/useThemeColors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

// Fits the longest label. With a larger font, the tiles wrap into fewer columns.
const MIN_TILE_WIDTH = 82;

/** `role` is 'radio' in a single-choice group and 'checkbox' in a multiple-choice group. */
export function CategoryTile({ category, role, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  const { icon, tone } = CATEGORY_STYLES[category];
  const label = t(`categories.${category}`);

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[70px] grow basis-[30%] items-center justify-center gap-0.5 rounded-field border-[1.5px] px-1 py-2 active:opacity-70"
      style={{
        minWidth: MIN_TILE_WIDTH * fontScale,
        backgroundColor: isSelected ? colors[`${tone}-soft`] : colors.surface,
        borderColor: isSelected ? colors[tone] : colors.border,
      }}
    >
      <Icon name={icon} size={24} color={tone} />
      <AppText variant="label" color={isSelected ? tone : 'foreground'} align="center">
        {label}
      </AppText>
      {isSelected && (
        <View className="absolute end-1.5 top-1.5">
          <Icon name="checkmark-circle" size={16} color={tone} />
        </View>
      )}
    </Pressable>
  );
}
