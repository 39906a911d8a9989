import { TEXT_LIMITS } from '../../src/constants/limits';
import { getLengthError } from '../../src/utils/validation';

test.each([
  ['4 letters between spaces', '  abcd  ', 'Use at least 5 characters.'],
  ['5 invisible marks', '\u200F'.repeat(5), 'Use at least 5 characters.'],
  ['5 letters', 'abcde', null],
  ['79 letters and an emoji', `${'a'.repeat(79)}😀`, null],
  ['80 letters and an emoji', `${'a'.repeat(80)}😀`, 'Keep it to 80 characters.'],
])('getLengthError checks a title of %s', (_description, title, expectedError) => {
  expect(getLengthError(title, TEXT_LIMITS.postTitle)).toBe(expectedError);
});

test('getLengthError accepts empty optional text', () => {
  expect(getLengthError('', TEXT_LIMITS.postBody)).toBeNull();
});
