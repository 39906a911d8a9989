import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useViewerLocation } from '../location/useViewerLocation';
import { useFeedFilters } from './useFeedFilters';

/**
 * Returns `queryKey`, `enabled` and `getParams()` for a query of the posts around the viewer.
 *
 * The viewer's point is not part of the key. A move refetches the query, so the cached posts stay
 * on screen until new ones arrive, also offline.
 */
export function useNearbyQueryOptions(createQueryKey, searchQuery) {
  const queryClient = useQueryClient();
  const { point, preferredSource, isResolved } = useViewerLocation();
  const { radiusKm, category } = useFeedFilters();
  const pointRef = useRef(point);
  const filters = { radiusKm, category, searchQuery };

  useEffect(() => {
    if (point.lat === pointRef.current.lat && point.lng === pointRef.current.lng) {
      return;
    }
    pointRef.current = point;
    const queryKey = createQueryKey({});
    // Invalidation alone would keep a first request that is in flight for the previous point.
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }, [point, createQueryKey, queryClient]);

  return {
    queryKey: createQueryKey({ ...filters, preferredSource }),
    enabled: isResolved,
    getParams: () => ({ ...pointRef.current, ...filters }),
  };
}
