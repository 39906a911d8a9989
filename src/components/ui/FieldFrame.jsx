import { clsx } from 'clsx';
import { View } from 'react-native';

function getBorderClassName({ hasError, isFocused }) {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-accent' : 'border-border-strong';
}

export function FieldFrame({ hasError, isFocused, className, ...props }) {
  return (
    <View
      className={clsx(
        'rounded-field border-[1.5px] bg-surface',
        getBorderClassName({ hasError, isFocused }),
        className,
      )}
      {...props}
    />
  );
}
