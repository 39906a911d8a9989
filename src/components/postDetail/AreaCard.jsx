import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDistance } from '../../utils/postLabels';
import { AreaMap } from '../map/AreaMap';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconLabel } from '../ui/IconLabel';

export function AreaCard({ post, isDistanceShown = false }) {
  const { t } = useTranslation();

  return (
    <Card hasPadding={false} className="overflow-hidden">
      <AreaMap point={post.point} />
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3"
      >
        <View className="shrink">
          <AppText weight="medium">{post.neighborhoodLabel || t('distance.nearby')}</AppText>
          <AppText variant="small" color="muted">
            {t('postDetail.approximateArea')}
          </AppText>
        </View>
        {isDistanceShown && (
          <IconLabel icon="location" color="accent" weight="medium">
            {formatDistance(post.distanceKm)}
          </IconLabel>
        )}
      </View>
    </Card>
  );
}
