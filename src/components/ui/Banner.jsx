import { clsx } from 'clsx';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemeColors } from '../../hooks/useThemeColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** `action` is the props of an optional Button, which wraps below a long message. */
export function Banner({ message, icon, tone = 'warning', action, className }) {
  const colors = useThemeColors();
  useAnnouncement(message);

  return (
    <View
      className={clsx(
        'flex-row flex-wrap justify-end gap-2 rounded-field px-3.5 py-2.5',
        className,
      )}
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      <View className="shrink grow flex-row items-center gap-2.5">
        <Icon name={icon} size={19} color={tone} />
        <AppText role="alert" variant="small" color={tone} className="shrink">
          {message}
        </AppText>
      </View>
      {action && <Button variant="surface" isCompact className="shrink" {...action} />}
    </View>
  );
}
