import { listConversations } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta, trimPages } from '../../storage/queryPersistence';
import { usePaginatedQuery } from '../usePaginatedQuery';

export function usePostConversations(postId) {
  return usePaginatedQuery({
    queryKey: queryKeys.postConversations(postId),
    fetchPage: (cursor) => listConversations({ postId, cursor }),
    meta: createPersistedMeta(trimPages),
  });
}
