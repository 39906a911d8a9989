import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { t } from 'i18next';

import { formatCalendarDate } from './dates';

/** Formats the local calendar date as YYYY-MM-DD; toISOString would give the UTC date. */
export function toIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function isPastDate(neededBy) {
  return Boolean(neededBy) && neededBy < toIsoDate(new Date());
}

export function getNeededByPresets() {
  return [
    { value: null, label: t('postEditor.neededBy.none') },
    { value: toIsoDate(new Date()), label: t('time.today') },
    { value: toIsoDate(startOfTomorrow()), label: t('time.tomorrow') },
  ];
}

export function formatNeededByChoice(neededBy) {
  const preset = getNeededByPresets().find(({ value }) => value === neededBy);
  return preset?.label ?? formatCalendarDate(parseISO(neededBy));
}
