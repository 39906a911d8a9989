import { useEffect } from 'react';

import { usePush } from '../../providers/PushProvider';
import { useUpdateCurrentUser } from '../account/useUpdateCurrentUser';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';

/**
 * Sends the device's push token at start, on reconnect and in the foreground. The server keeps one
 * token per user, so the device that was used last receives the notifications.
 */
export function usePushTokenSync() {
  const { token } = usePush();
  const { mutate: updateCurrentUser } = useUpdateCurrentUser();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (token && isOnline && isForeground) {
      updateCurrentUser({ pushToken: token });
    }
  }, [token, isOnline, isForeground, updateCurrentUser]);
}
