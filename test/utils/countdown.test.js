import { formatCountdown } from '../../src/utils/countdown';

test.each([
  [5, '0:05'],
  [60, '1:00'],
  [599, '9:59'],
  [36_000, '10 hours'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
