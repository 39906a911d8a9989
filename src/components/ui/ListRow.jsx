import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

export function ListRow({
  icon,
  tone = 'accent',
  label,
  description,
  value,
  accessory = <Icon name="chevron-forward" size={18} color="muted" />,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
      {...props}
    >
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText color={tone === 'danger' ? 'danger' : 'foreground'} className="shrink">
            {label}
          </AppText>
          {Boolean(value) && (
            <AppText variant="small" color="muted" className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {Boolean(description) && (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Pressable>
  );
}
