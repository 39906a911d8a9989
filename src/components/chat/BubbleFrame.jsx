import { clsx } from 'clsx';
import { View } from 'react-native';

import { SHADOWS } from '../../constants/theme';

const TAIL_RADIUS = 6;
const OWN_STYLE = { borderBottomEndRadius: TAIL_RADIUS };
const RECEIVED_STYLE = { borderBottomStartRadius: TAIL_RADIUS, ...SHADOWS.card };

/** A screen reader treats the bubble as one element, named by `label`. */
export function BubbleFrame({ isOwn = false, label, children }) {
  return (
    <View
      accessible
      aria-label={label}
      className={clsx('shrink rounded-card px-3.5 py-2', isOwn ? 'bg-accent-solid' : 'bg-surface')}
      style={isOwn ? OWN_STYLE : RECEIVED_STYLE}
    >
      {children}
    </View>
  );
}
