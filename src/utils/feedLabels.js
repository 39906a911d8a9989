import { t } from 'i18next';

import { MAX_RADIUS_KM } from '../constants/limits';

/** Returns the `{title, message}` that says why no post is listed. */
export function getEmptyFeedText({ radiusKm, category, searchQuery }) {
  if (searchQuery) {
    return {
      title: t('feed.empty.searchTitle'),
      message: t('feed.empty.searchMessage', { radiusKm, searchQuery }),
    };
  }
  const title = t('feed.empty.title');
  if (category) {
    const categoryName = t(`categories.${category}`);
    return {
      title,
      message: t('feed.empty.categoryMessage', { radiusKm, category: categoryName }),
    };
  }
  return {
    title,
    message: radiusKm < MAX_RADIUS_KM ? t('feed.empty.message') : t('feed.empty.maxRadiusMessage'),
  };
}
