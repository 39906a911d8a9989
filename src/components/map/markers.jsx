import { t } from 'i18next';

import { CATEGORY_STYLES } from '../../constants/categories';
import { MapPin, ViewerDot } from './MapPin';

export function createViewerMarker({ point, source }) {
  return { id: 'viewer', point, label: t(`feed.area.${source}`), content: <ViewerDot /> };
}

/** A cluster of one pin shows its category; a larger one shows its count. */
export function createClusterMarker({ point, pins }) {
  const [{ id, title, category }] = pins;
  const count = pins.length;

  if (count > 1) {
    return {
      id: `${id}:${count}`,
      point,
      label: t('map.clusterLabel', { count }),
      content: <MapPin count={count} />,
    };
  }
  return {
    id: `${id}:${category}`,
    point,
    label: t('map.pinLabel', { category: t(`categories.${category}`), title }),
    content: <MapPin {...CATEGORY_STYLES[category]} />,
  };
}
