import { listPosts } from '../../api/feed';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta, trimPages } from '../../storage/queryPersistence';
import { useViewerLocation } from '../location/useViewerLocation';
import { usePaginatedQuery } from '../usePaginatedQuery';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useNearbyQueryOptions } from './useNearbyQueryOptions';

/** The open posts around the viewer. The results of a `searchQuery` are not persisted. */
export function useFeed(searchQuery) {
  const { refreshPosition } = useViewerLocation();
  const { getParams, ...queryOptions } = useNearbyQueryOptions(queryKeys.feed, searchQuery);
  const query = usePaginatedQuery({
    ...queryOptions,
    fetchPage: (cursor) => listPosts({ ...getParams(), cursor }),
    meta: searchQuery ? undefined : createPersistedMeta(trimPages),
  });
  useRefetchOnFocus(query);

  function refetchWithPosition() {
    refreshPosition();
    return query.refetch();
  }

  return { ...query, refetch: refetchWithPosition };
}
