import { useEffect } from 'react';

import { useServices } from '../../providers/ServicesProvider';
import { useSessionManager } from '../../providers/SessionProvider';

/** Clears the badge and the notifications, which quote messages, when the session ends. */
export function usePushCleanup() {
  const { pushService } = useServices();
  const { getSession } = useSessionManager();

  useEffect(() => {
    return () => {
      // Android also unmounts the app, with its session, when it destroys the activity.
      if (!getSession()) {
        pushService.setBadgeCount(0);
        pushService.dismissNotifications();
      }
    };
  }, [pushService, getSession]);
}
