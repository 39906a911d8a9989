import { useTranslation } from 'react-i18next';

import { MAX_RADIUS_KM } from '../../constants/limits';
import { useFeedFilters } from './useFeedFilters';

/** Returns the Button props that relax one filter, the radius first, or null if none can be. */
export function useWidenFiltersAction() {
  const { t } = useTranslation();
  const { radiusKm, setRadiusKm, category, setCategory } = useFeedFilters();

  if (radiusKm < MAX_RADIUS_KM) {
    return {
      label: t('feed.empty.widenRadius', { radiusKm: MAX_RADIUS_KM }),
      onPress: () => setRadiusKm(MAX_RADIUS_KM),
    };
  }
  if (category) {
    return { label: t('feed.empty.clearCategory'), onPress: () => setCategory(null) };
  }
  return null;
}
