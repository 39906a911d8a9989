import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { BUTTON_VARIANTS } from './Button';
import { Icon } from './Icon';

export function IconButton({ icon, label, variant = 'secondary', isDisabled = false, ...props }) {
  const appearance = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        appearance.className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={appearance.color} />
    </Pressable>
  );
}
