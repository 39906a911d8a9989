import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../../constants/theme';

/** With `onPress`, the whole card is one button. */
export function Card({ hasPadding = true, className, ...props }) {
  const cardClassName = clsx(
    'rounded-card border border-border bg-surface',
    hasPadding && 'p-4',
    className,
  );

  if (props.onPress) {
    return (
      <Pressable
        role="button"
        className={clsx(cardClassName, 'active:bg-surface-muted')}
        style={SHADOWS.card}
        {...props}
      />
    );
  }
  return <View className={cardClassName} style={SHADOWS.card} {...props} />;
}
