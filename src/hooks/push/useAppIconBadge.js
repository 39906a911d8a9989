import { useEffect } from 'react';

import { useServices } from '../../providers/ServicesProvider';
import { useUnreadCount } from '../chat/useUnreadCount';

/** Keeps the badge that notifications set equal to the unread count. */
export function useAppIconBadge() {
  const { pushService } = useServices();
  const unreadCount = useUnreadCount();

  useEffect(() => {
    if (unreadCount !== undefined) {
      pushService.setBadgeCount(unreadCount);
    }
  }, [pushService, unreadCount]);
}
