import { useQuery } from '@tanstack/react-query';

import { listPins } from '../../api/feed';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { useNearbyQueryOptions } from '../feed/useNearbyQueryOptions';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

export function usePins() {
  const { getParams, ...queryOptions } = useNearbyQueryOptions(queryKeys.pins);
  const query = useQuery({
    ...queryOptions,
    queryFn: () => listPins(getParams()),
    meta: createPersistedMeta(),
  });
  useRefetchOnFocus(query);

  return query;
}
