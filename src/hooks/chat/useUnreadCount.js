import { useQuery } from '@tanstack/react-query';

import { getUnreadCount } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';

/** Returns the number of unread messages in all conversations; undefined until it is known. */
export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount,
    queryFn: getUnreadCount,
    meta: createPersistedMeta(),
  });
  return data?.unreadCount;
}
