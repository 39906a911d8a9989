import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../providers/ServicesProvider';
import { useSession } from '../../providers/SessionProvider';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { estimateDistanceKm } from '../../utils/geo';
import { readPosition } from '../../utils/position';
import { useStoredState } from '../useStoredState';

const POSITION_TIMEOUT_MS = 3000;
// Rounding can turn a drift of a few meters into a step to the diagonally adjacent rounded point.
const MAX_JITTER_KM = 0.16;

function isJitter(previousPoint, point) {
  return previousPoint && point && estimateDistanceKm(previousPoint, point) < MAX_JITTER_KM;
}

function usePosition() {
  const { locationService } = useServices();

  return useQuery({
    queryKey: queryKeys.position,
    queryFn: async ({ client, queryKey }) => {
      const position = await readPosition(locationService, POSITION_TIMEOUT_MS);
      const previousPosition = client.getQueryData(queryKey);
      return isJitter(previousPosition?.point, position.point) ? previousPosition : position;
    },
    networkMode: 'always',
    // Opening a screen must not move the Feed behind it. A restored position is still reread.
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    meta: createPersistedMeta(),
  });
}

/**
 * Returns the `point` that distances are measured from, and its `source`: 'current' for the
 * device's position, or 'home' when that is unavailable or the user prefers the home point.
 * `isResolved` is false until the first position read ends. Never prompts for permission.
 */
export function useViewerLocation() {
  const { user } = useSession();
  const [preferredSource, setPreferredSource] = useStoredState('locationSource', 'current');
  const { data: position, isPending, refetch } = usePosition();
  const currentPoint = preferredSource === 'current' ? position?.point : null;

  return {
    point: currentPoint ?? user.homePoint,
    source: currentPoint ? 'current' : 'home',
    isResolved: preferredSource === 'home' || !isPending,
    preferredSource,
    setPreferredSource,
    refreshPosition: refetch,
  };
}
