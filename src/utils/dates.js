import { daysInWeek, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';
import i18next, { t } from 'i18next';

const DATE_LOCALES = { en: enUS, he };
const HOURS_PER_DAY = 24;

/** `formatName` is a key under `dateFormats` in the translations. */
export function formatDate(date, formatName) {
  return format(date, t(`dateFormats.${formatName}`), { locale: DATE_LOCALES[i18next.language] });
}

/** Formats as "9 January", with the year only when it is not the current one. */
export function formatCalendarDate(date) {
  return formatDate(date, isThisYear(date) ? 'dayMonth' : 'dayMonthYear');
}

/** Formats as "9:12" today, and as "8 January, 9:12" on any other day. */
export function formatUpdateTime(date) {
  const time = formatDate(date, 'time');
  return isToday(date) ? time : `${formatCalendarDate(date)}, ${time}`;
}

export function formatRelativeTime(date) {
  const now = new Date();
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < 1) {
    return t('time.justNow');
  }
  if (hourCount < 1) {
    return t('time.minutesAgo', { count: minuteCount });
  }
  // The day on which daylight saving time ends has 25 hours.
  if (hourCount < HOURS_PER_DAY || dayCount === 0) {
    return t('time.hoursAgo', { count: hourCount });
  }
  if (dayCount < daysInWeek) {
    return t('time.daysAgo', { count: dayCount });
  }
  return formatCalendarDate(date);
}

/** Rounds up, so that a retry after the stated duration succeeds. */
export function formatDuration(seconds) {
  if (seconds > secondsInHour) {
    return t('time.hours', { count: Math.ceil(seconds / secondsInHour) });
  }
  if (seconds >= secondsInMinute) {
    return t('time.minutes', { count: Math.ceil(seconds / secondsInMinute) });
  }
  return t('time.seconds', { count: seconds });
}
