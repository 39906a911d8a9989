import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Calls `listener(isOnline)` on each change, and returns the unsubscribe function.
 *
 * `isInternetReachable` is ignored: it is false after one slow probe, and on Android on any network
 * that blocks Google's probe, although requests to the server still succeed.
 */
export function subscribeToConnectivity(listener) {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // `isConnected` is null until the first check completes.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS reports no network change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
