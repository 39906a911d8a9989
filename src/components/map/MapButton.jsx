import { clsx } from 'clsx';
import { View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';

/** An IconButton that floats over a map. `className` and `style` position it. */
export function MapButton({ isLoading = false, className, style, ...buttonProps }) {
  return (
    <View
      className={clsx(
        'absolute h-[46px] w-[46px] items-center justify-center rounded-full border border-border bg-surface',
        className,
      )}
      style={[SHADOWS.floating, style]}
    >
      {isLoading ? <Spinner /> : <IconButton variant="surface" {...buttonProps} />}
    </View>
  );
}
