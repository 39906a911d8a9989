import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatCalendarDate, formatDate } from './dates';

const MIN_DISTANCE_KM = 0.1;

export function formatDistance(distanceKm) {
  return t('distance.approximate', {
    distanceKm: Math.max(distanceKm, MIN_DISTANCE_KM).toFixed(1),
  });
}

/** `neededBy` is YYYY-MM-DD. parseISO reads it as a local date, so no time zone shifts it. */
export function formatNeededBy(neededBy) {
  const date = parseISO(neededBy);
  if (isToday(date)) {
    return t('post.neededByToday');
  }
  if (isTomorrow(date)) {
    return t('post.neededByTomorrow');
  }
  const dateLabel = isThisYear(date) ? formatDate(date, 'shortDate') : formatCalendarDate(date);
  return t('post.neededByDate', { date: dateLabel });
}
