import { useState } from 'react';
import { I18nManager, Pressable, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useThemeColors } from '../../hooks/useThemeColors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/**
 * Reveals `actions` at the row's end. The row must offer them without a gesture too.
 * `children(isSwiped)` renders the row, which ignores presses while it is swiped.
 */
export function SwipeableRow({ actions, children }) {
  const [isSwiped, setIsSwiped] = useState(false);

  function renderActions(_progress, _translation, swipeable) {
    return (
      <View aria-hidden className="flex-row gap-1.5 ps-2">
        {actions.map((action) => (
          <SwipeAction
            key={action.name}
            action={action}
            onPress={() => {
              swipeable.close();
              action.onPress();
            }}
          />
        ))}
      </View>
    );
  }

  // The library stacks its transparent right panel over the left one. Outside iOS that panel
  // receives the touches, so it needs a copy of the actions at the same position.
  function renderTouchTargets(...args) {
    return <View className="absolute inset-y-0 end-0 flex-row">{renderActions(...args)}</View>;
  }

  // ReanimatedSwipeable's left and right are physical sides in either layout direction.
  return (
    <ReanimatedSwipeable
      renderLeftActions={I18nManager.isRTL ? renderActions : undefined}
      renderRightActions={I18nManager.isRTL ? renderTouchTargets : renderActions}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      containerStyle={{ overflow: 'visible' }}
    >
      {children(isSwiped)}
    </ReanimatedSwipeable>
  );
}

function SwipeAction({ action, onPress }) {
  const colors = useThemeColors();

  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={onPress}
      className="min-w-[72px] items-center justify-center gap-1 rounded-card px-2 active:opacity-70"
      style={{ backgroundColor: colors[`${action.tone}-soft`] }}
    >
      <Icon name={action.icon} size={22} color={action.tone} />
      <AppText variant="label" color={action.tone} align="center" maxFontSizeMultiplier={1.4}>
        {action.label}
      </AppText>
    </Pressable>
  );
}
