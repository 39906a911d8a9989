import { DEFAULT_RADIUS_KM } from '../../constants/limits';
import { useStoredState } from '../useStoredState';

/** The filters that the Feed and the Map share. A null `category` selects every category. */
export function useFeedFilters() {
  const [radiusKm, setRadiusKm] = useStoredState('feedRadiusKm', DEFAULT_RADIUS_KM);
  const [category, setCategory] = useStoredState('feedCategory');

  return { radiusKm, setRadiusKm, category, setCategory };
}
