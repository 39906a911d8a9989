import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatDuration } from './dates';

/** Formats as "9:05" up to an hour, and in words beyond that. */
export function formatCountdown(totalSeconds) {
  if (totalSeconds > secondsInHour) {
    return formatDuration(totalSeconds);
  }
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
