import { listOwnPosts } from '../../api/posts';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta, trimPages } from '../../storage/queryPersistence';
import { usePaginatedQuery } from '../usePaginatedQuery';

export function useMyPosts(status) {
  return usePaginatedQuery({
    queryKey: queryKeys.myPosts(status),
    fetchPage: (cursor) => listOwnPosts(status, cursor),
    meta: createPersistedMeta(trimPages),
  });
}
