import { getErrorMessage } from '../../src/utils/errorMessages';
import { buildError } from '../support/factories';

test('translates an error by its code', () => {
  expect(getErrorMessage(buildError('post_removed'))).toBe('This request was removed.');
});

test('states retryAfterSeconds as a duration', () => {
  const error = buildError('verification_locked', { retryAfterSeconds: 600 });

  expect(getErrorMessage(error)).toBe('Too many wrong codes. Try again in 10 minutes.');
});

test.each([
  ['an unknown code', buildError('method_not_allowed')],
  ['an error without a code', new TypeError('undefined is not a function')],
])('shows the generic message for %s', (_description, error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong on our side. Please try again.');
});
