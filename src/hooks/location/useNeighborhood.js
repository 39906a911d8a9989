import { skipToken, useQuery } from '@tanstack/react-query';

import { getNearestNeighborhood } from '../../api/neighborhoods';
import { queryKeys } from '../../constants/queryKeys';
import { roundPoint } from '../../utils/geo';

/** Queries the `{label, neighborhood, town}` of `point`. Disabled while `point` is null. */
export function useNeighborhood(point, queryOptions) {
  const roundedPoint = point && roundPoint(point);

  return useQuery({
    queryKey: queryKeys.neighborhood(roundedPoint),
    queryFn: roundedPoint ? () => getNearestNeighborhood(roundedPoint) : skipToken,
    ...queryOptions,
  });
}
