import { useIsFocused } from 'expo-router';

import { PING_INTERVAL_MS } from '../../realtime/realtimeClient';

/** Returns the `refetchInterval` that keeps presence current on the focused screen. */
export function usePresenceInterval() {
  return useIsFocused() && PING_INTERVAL_MS;
}
