import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { BubbleFrame } from './BubbleFrame';

const DOT_DELAYS_MS = [0, 150, 300];
const FADE_DURATION_MS = 450;
const MIN_OPACITY = 0.3;
const INFINITE_REPEAT_COUNT = -1;

export function TypingBubble() {
  const { t } = useTranslation();

  return (
    <View className="flex-row">
      <BubbleFrame label={t('chat.presence.typing')}>
        <View className="flex-row gap-1 py-2">
          {DOT_DELAYS_MS.map((delayMs) => (
            <PulsingDot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
      </BubbleFrame>
    </View>
  );
}

function PulsingDot({ delayMs }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, INFINITE_REPEAT_COUNT, true)));
  }, [opacity, delayMs]);

  return (
    <Animated.View style={animatedStyle}>
      <View className="h-2 w-2 rounded-full bg-muted" />
    </Animated.View>
  );
}
