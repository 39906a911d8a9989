import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { getCapabilities } from '../api/capabilities';
import { queryKeys } from '../constants/queryKeys';
import { createPersistedMeta } from '../storage/queryPersistence';

/** Queries `{isPushAvailable, isEmailAvailable}`. */
export function useCapabilities() {
  return useQuery({
    queryKey: queryKeys.capabilities,
    queryFn: getCapabilities,
    staleTime: millisecondsInHour,
    meta: createPersistedMeta(),
  });
}
