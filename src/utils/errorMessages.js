import { t } from 'i18next';

import { formatDuration } from './dates';

/** Translates an HTTP error or a socket error ack by its `code`. */
export function getErrorMessage(error) {
  return t([`errors.${error.code}`, 'errors.internal_error'], {
    duration: formatDuration(error.retryAfterSeconds ?? 0),
  });
}
