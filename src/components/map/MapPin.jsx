import { View } from 'react-native';

import colors from '../../constants/colors.json';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const PIN_SHADOW = { boxShadow: '0 1px 4px rgba(22, 32, 46, 0.4)' };

/** Shows `icon`, or else `count`. It keeps the light theme's saturated `tone` in both themes. */
export function MapPin({ icon, count, tone = 'foreground' }) {
  return (
    // Android clips a marker to its bounds, so the padding makes room for the shadow.
    <View className="p-1">
      <View
        className="h-10 w-10 items-center justify-center rounded-full border-[2.5px] border-white"
        style={[PIN_SHADOW, { backgroundColor: colors.light[tone] }]}
      >
        {icon ? (
          <Icon name={icon} size={19} color="white" />
        ) : (
          <AppText weight="bold" color="white" align="center" allowFontScaling={false}>
            {count}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ViewerDot() {
  return (
    <View className="h-9 w-9 items-center justify-center">
      <View className="absolute h-9 w-9 rounded-full bg-accent-solid opacity-25" />
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-accent-solid" />
    </View>
  );
}
