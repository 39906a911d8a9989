import { listConversations } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta, trimPages } from '../../storage/queryPersistence';
import { usePaginatedQuery } from '../usePaginatedQuery';
import { usePresenceInterval } from './usePresenceInterval';

export function useInbox() {
  const refetchInterval = usePresenceInterval();

  return usePaginatedQuery({
    queryKey: queryKeys.inbox,
    fetchPage: (cursor) => listConversations({ cursor }),
    refetchInterval,
    meta: createPersistedMeta(trimPages),
  });
}
