import { listConversations } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta, trimPages } from '../../storage/queryPersistence';
import { usePaginatedQuery } from '../usePaginatedQuery';

export function useInbox() {
  return usePaginatedQuery({
    queryKey: queryKeys.inbox,
    fetchPage: (cursor) => listConversations({ cursor }),
    meta: createPersistedMeta(trimPages),
  });
}
