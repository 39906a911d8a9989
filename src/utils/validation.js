import { t } from 'i18next';

import { getTextLength } from './text';

/** Returns the translated error for `text`, or null when its length is within `limits`. */
export function getLengthError(text, limits) {
  const length = getTextLength(text);
  if (length < limits.minLength) {
    return t('validation.tooShort', { minLength: limits.minLength });
  }
  if (length > limits.maxLength) {
    return t('validation.tooLong', { maxLength: limits.maxLength });
  }
  return null;
}
