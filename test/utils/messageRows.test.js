import { buildMessageRows } from '../../src/utils/messageRows';
import { buildConversation, CURRENT_USER_ID } from '../support/factories';

function buildOwnMessage(sequenceNumber, createdAt = '2027-01-09T12:00') {
  return {
    id: `message-${sequenceNumber}`,
    clientId: `client-${sequenceNumber}`,
    senderId: CURRENT_USER_ID,
    messageType: 'text',
    sequenceNumber,
    createdAt,
  };
}

function getRowTypes({ history, outboxEntries = [] }) {
  const rows = buildMessageRows({ conversation: buildConversation(), history, outboxEntries });
  return rows.map((row) => row.type);
}

test('puts a date row before the first message of each day', () => {
  const history = [
    buildOwnMessage(1, '2027-01-08T23:50'),
    buildOwnMessage(2, '2027-01-08T23:59'),
    buildOwnMessage(3, '2027-01-09T00:01'),
  ];

  expect(getRowTypes({ history })).toEqual(['intro', 'date', 'own', 'own', 'date', 'own']);
});

test('puts no date row above a partly loaded history', () => {
  expect(getRowTypes({ history: [buildOwnMessage(21)] })).toEqual(['own']);
});

test('puts no earlier date row before an outbox entry when the device clock is behind', () => {
  const outboxEntries = [{ clientId: 'unsent', createdAt: '2027-01-08T12:00' }];

  expect(getRowTypes({ history: [buildOwnMessage(21)], outboxEntries })).toEqual(['own', 'own']);
});

test('shows a message once when it is stored but its ack was lost', () => {
  const message = buildOwnMessage(21);
  const outboxEntries = [{ clientId: message.clientId, createdAt: message.createdAt }];

  expect(getRowTypes({ history: [message], outboxEntries })).toEqual(['own']);
});
