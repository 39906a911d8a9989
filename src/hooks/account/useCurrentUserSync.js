import { useQuery } from '@tanstack/react-query';

import { getCurrentUser } from '../../api/currentUser';
import { queryKeys } from '../../constants/queryKeys';
import { useSessionManager } from '../../providers/SessionProvider';

/** Refreshes the session's user at start, on reconnect, in the foreground and on invalidation. */
export function useCurrentUserSync() {
  const { setCurrentUser } = useSessionManager();

  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: async ({ signal }) => {
      const user = await getCurrentUser();
      // An update cancels this query, because this response may predate it.
      if (!signal.aborted) {
        await setCurrentUser(user);
      }
      return user;
    },
  });
}
