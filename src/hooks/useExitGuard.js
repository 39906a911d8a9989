import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** While enabled, holds any exit (a button, Android back, the iOS swipe) until it is confirmed. */
export function useExitGuard(isEnabled) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isExitPending: pendingAction !== null,
    cancelExit: () => setPendingAction(null),
    confirmExit: () => {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
  };
}
