import { formatInboxTime, formatMessageDate } from '../../src/utils/conversationLabels';

jest.useFakeTimers({ now: new Date('2027-01-09T12:00') });

test.each([
  ['2027-01-09T09:38', '9:38', 'Today'],
  ['2027-01-08T23:59', 'Yesterday', 'Yesterday'],
  ['2027-01-04T10:00', 'Mon', 'Monday'],
  ['2027-01-02T10:00', '2 Jan', '2 January'],
])('labels %s as "%s" in the Inbox and "%s" in a chat', (date, inboxLabel, chatLabel) => {
  expect(formatInboxTime(date)).toBe(inboxLabel);
  expect(formatMessageDate(date)).toBe(chatLabel);
});
