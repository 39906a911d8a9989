import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../constants/theme';

/** Slides in from `startOffset` points on mount. withTiming honors Reduce Motion by default. */
export function SlideIn({ startOffset, style, children }) {
  const offset = useSharedValue(startOffset);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [offset]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
