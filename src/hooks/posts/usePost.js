import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getPost } from '../../api/posts';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { toUnavailablePost } from '../../utils/unavailablePost';
import { useViewerLocation } from '../location/useViewerLocation';

/** Searches the cached pages of the Feed and My Posts, most recently fetched first. */
function findListedPost(queryClient, postId) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.posts })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => query.state.data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((post) => post.id === postId);
}

/** `data` is a PostDetail, a cached list row until that arrives, or `{unavailableCode}`. */
export function usePost(postId) {
  const queryClient = useQueryClient();
  const { point } = useViewerLocation();

  return useQuery({
    queryKey: queryKeys.post(postId),
    queryFn: () => getPost(postId, point).catch(toUnavailablePost),
    initialData: () => findListedPost(queryClient, postId),
    staleTime: 0,
    meta: createPersistedMeta(),
  });
}
