import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** `role` is 'radio' in a single-choice group and 'checkbox' in a multiple-choice group. */
export function Chip({ label, icon, tone, isSelected, role = 'radio', onPress }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? 'surface' : tone} />}
        <AppText variant="label" color={isSelected ? 'surface' : 'foreground'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
