import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

export const BUTTON_VARIANTS = {
  primary: { className: 'bg-accent-solid', color: 'white' },
  secondary: { className: 'bg-accent-soft', color: 'accent' },
  neutral: { className: 'bg-neutral-soft', color: 'neutral' },
  surface: { className: 'bg-surface', color: 'accent' },
  text: { className: 'bg-transparent', color: 'accent' },
  danger: { className: 'bg-danger-solid', color: 'white' },
  dangerSecondary: { className: 'bg-danger-soft', color: 'danger' },
  disabled: { className: 'bg-neutral-soft', color: 'muted' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className,
  ...props
}) {
  const appearance = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center rounded-full py-2 active:opacity-70',
        isCompact ? 'min-h-11 gap-1.5 px-4' : 'min-h-[52px] gap-2 px-6',
        appearance.className,
        className,
      )}
      {...props}
    >
      {isLoading && <Spinner color={appearance.color} />}
      {icon && !isLoading && <Icon name={icon} size={19} color={appearance.color} />}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="medium"
        color={appearance.color}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
