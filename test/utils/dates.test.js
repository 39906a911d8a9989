import { formatDuration, formatRelativeTime, formatUpdateTime } from '../../src/utils/dates';
import { i18n } from '../../src/utils/i18n';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-20T12:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en', '2027-01-20T13:00', 'Just now'],
  ['en', '2027-01-20T11:59:01', 'Just now'],
  ['en', '2027-01-20T11:01', '59 min ago'],
  ['en', '2027-01-20T11:00', '1 hr ago'],
  ['en', '2027-01-19T12:01', '23 hr ago'],
  ['en', '2027-01-19T12:00', 'Yesterday'],
  ['en', '2027-01-14T12:00', '6 days ago'],
  ['en', '2027-01-13T12:00', '13 January'],
  ['en', '2026-12-31T12:00', '31 December 2026'],
  ['he', '2027-01-20T10:00', 'לפני שעתיים'],
  ['he', '2027-01-18T12:00', 'לפני יומיים'],
  ['he', '2027-01-09T12:00', '9 בינואר'],
])('formatRelativeTime in %s formats %s as "%s"', async (language, timestamp, expected) => {
  await i18n.changeLanguage(language);

  expect(formatRelativeTime(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-20T09:12', '9:12'],
  ['2027-01-19T21:05', '19 January, 21:05'],
])('formatUpdateTime formats %s as "%s"', (timestamp, expected) => {
  expect(formatUpdateTime(timestamp)).toBe(expected);
});

test.each([
  [1, '1 second'],
  [59, '59 seconds'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [3600, '60 minutes'],
  [3601, '2 hours'],
])('formatDuration formats %d s as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
