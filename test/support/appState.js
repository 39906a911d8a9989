import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { runAndFlush } from './timers';

// focusManager is a singleton, and the previous test may have ended in the background.
beforeEach(() => focusManager.setFocused(true));

export function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return runAndFlush(() => listeners.forEach((listener) => listener(appState)));
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}
