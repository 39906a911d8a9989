import { formatInboxTime, formatMessageDate } from '../../src/utils/conversationLabels';

jest.useFakeTimers({ now: new Date('2027-01-09T12:00') });

test.each([
  ['2027-01-09T09:38', '9:38'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-04T10:00', 'Mon'],
  ['2027-01-02T10:00', '2 Jan'],
])('formatInboxTime formats %s as "%s"', (timestamp, expected) => {
  expect(formatInboxTime(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-09T09:38', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-04T10:00', 'Monday'],
  ['2027-01-02T10:00', '2 January'],
])('formatMessageDate formats %s as "%s"', (timestamp, expected) => {
  expect(formatMessageDate(timestamp)).toBe(expected);
});
