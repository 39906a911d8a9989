import { Switch, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { ListRow } from './ListRow';

/** The whole row is the control; the Switch only shows its state. */
export function SwitchRow({ isEnabled, onToggle, ...rowProps }) {
  const colors = useThemeColors();

  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      onPress={onToggle}
      accessory={
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isEnabled}
            thumbColor={colors.white}
            trackColor={{ false: colors['border-strong'], true: colors['accent-solid'] }}
            ios_backgroundColor={colors['border-strong']}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
