import { View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Tag({ label, icon, tone = 'neutral' }) {
  const colors = useThemeColors();

  return (
    <View
      className="min-h-[26px] max-w-full flex-row items-center gap-1 rounded-field px-2.5 py-0.5"
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="label" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
