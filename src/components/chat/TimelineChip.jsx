import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** A date or a status event, centered between the messages. */
export function TimelineChip({ label, icon, iconColor = 'muted', role }) {
  return (
    <View className="my-0.5 max-w-full flex-row items-center gap-1.5 self-center rounded-field border border-border bg-surface-muted px-3 py-1">
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <AppText role={role} variant="small" color="muted" align="center" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
