import { listBlockedUsers } from '../../api/blocks';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta, trimPages } from '../../storage/queryPersistence';
import { usePaginatedQuery } from '../usePaginatedQuery';

export function useBlockedUsers() {
  return usePaginatedQuery({
    queryKey: queryKeys.blockedUsers,
    fetchPage: listBlockedUsers,
    meta: createPersistedMeta(trimPages),
  });
}
