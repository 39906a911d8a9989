import { getChangedFields, getPostFields, validatePostFields } from '../../src/utils/postFields';
import { buildPost } from '../support/factories';

const PAST_DATE = '2020-01-01';
const post = buildPost();
const fields = getPostFields(post);

test('rejects a title of invisible marks', () => {
  const errors = validatePostFields({ ...fields, title: '\u200F'.repeat(10) });

  expect(errors.title).toBe('Use at least 5 characters.');
});

test('rejects a body over 1000 characters', () => {
  const errors = validatePostFields({ ...fields, body: 'a'.repeat(1001) });

  expect(errors.body).toBe('Keep it to 1000 characters.');
});

test('rejects a past date in a draft', () => {
  const errors = validatePostFields({ ...fields, neededBy: PAST_DATE });

  expect(errors.neededBy).toBe('That date has passed. Pick another.');
});

test('accepts a past date that is already saved', () => {
  expect(validatePostFields({ ...fields, neededBy: PAST_DATE }, PAST_DATE).neededBy).toBeNull();
});

test('does not count surrounding whitespace as a change', () => {
  expect(getChangedFields(post, { ...fields, title: ` ${post.title} ` })).toEqual({});
});

test('does not count an equal point as a change', () => {
  expect(getChangedFields(post, { ...fields, point: { ...post.point } })).toEqual({});
});
