import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns RefreshControl props. The spinner follows the user's pull, not background refetches. */
export function usePullToRefresh({ refetch }) {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  // Offline, the refetch stays paused until the connection returns.
  return { refreshing: isRefetching && isOnline, onRefresh: handleRefresh };
}
