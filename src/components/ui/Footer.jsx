import { clsx } from 'clsx';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';

/** Holds a screen's main action above the home indicator. */
export function Footer({ hasBorder = true, ...props }) {
  const bottomInset = useBottomInset();

  return (
    <View
      className={clsx('gap-2 bg-surface px-4 pt-3', hasBorder && 'border-t border-border')}
      style={{ paddingBottom: bottomInset }}
      {...props}
    />
  );
}
