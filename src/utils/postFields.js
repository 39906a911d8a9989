import { t } from 'i18next';

import { TEXT_LIMITS } from '../constants/limits';
import { isPastDate } from './neededBy';
import { normalizeText } from './text';
import { getLengthError } from './validation';

/** A null `point` stands for the viewer's location. */
export const EMPTY_POST_FIELDS = {
  category: null,
  title: '',
  body: '',
  neededBy: null,
  point: null,
};

export function getPostFields({ category, title, body, neededBy, point }) {
  return { category, title, body, neededBy, point };
}

export function copyPostFields(post) {
  return { ...getPostFields(post), neededBy: isPastDate(post.neededBy) ? null : post.neededBy };
}

export function normalizePostFields(fields) {
  return { ...fields, title: normalizeText(fields.title), body: normalizeText(fields.body) };
}

export function getChangedFields(post, fields) {
  const changedEntries = Object.entries(normalizePostFields(fields)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(post[name]),
  );
  return Object.fromEntries(changedEntries);
}

/** Maps each field to its translated error or null. `savedNeededBy` stays valid once it passes. */
export function validatePostFields({ category, title, body, neededBy }, savedNeededBy) {
  const isDateInvalid = neededBy !== savedNeededBy && isPastDate(neededBy);

  return {
    category: category ? null : t('postEditor.errors.categoryRequired'),
    title: getLengthError(title, TEXT_LIMITS.postTitle),
    body: getLengthError(body, TEXT_LIMITS.postBody),
    neededBy: isDateInvalid ? t('postEditor.errors.dateInPast') : null,
  };
}
