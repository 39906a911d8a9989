import { View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export function InfoRow({ icon, tone, title, description }) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconBadge icon={icon} tone={tone} size={38} />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {description && (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}
