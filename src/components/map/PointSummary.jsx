import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNeighborhood } from '../../hooks/location/useNeighborhood';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Spinner } from '../ui/Spinner';

/** Shows and announces the neighborhood of `point`, which is null until one is selected. */
export function PointSummary({ point }) {
  const { t } = useTranslation();
  const { data, isLoading } = useNeighborhood(point);
  const fallbackName = point ? t('pointPicker.unnamedPoint') : t('pointPicker.noPoint');
  useAnnouncement(point && !isLoading ? data?.label || fallbackName : null);

  return (
    <View accessible className="min-h-11 flex-row items-center gap-3">
      <IconBadge icon="location" tone={point ? 'accent' : 'neutral'} size={44} />
      <View className="flex-1">
        <AppText variant="heading">{data?.neighborhood || data?.town || fallbackName}</AppText>
        {Boolean(data?.neighborhood) && (
          <AppText variant="small" color="muted">
            {data.town}
          </AppText>
        )}
      </View>
      {isLoading && <Spinner />}
    </View>
  );
}
