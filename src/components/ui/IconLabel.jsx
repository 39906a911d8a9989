import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconLabel({ icon, color = 'muted', iconColor = color, ...textProps }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="small" color={color} className="shrink" {...textProps} />
    </View>
  );
}
