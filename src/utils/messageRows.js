import { isSameDay } from 'date-fns/isSameDay';

const INTRO_ROW = { key: 'intro', type: 'intro' };
const TYPING_ROW = { key: 'typing', type: 'typing' };

function getDeliveryStatus({ sequenceNumber }, conversation) {
  if (sequenceNumber <= conversation.lastReadSequenceNumber) {
    return 'read';
  }
  return sequenceNumber <= conversation.lastDeliveredSequenceNumber ? 'delivered' : 'sent';
}

function createMessageRow(message, conversation) {
  if (message.messageType !== 'text') {
    return { key: message.id, type: 'statusEvent', message };
  }
  if (message.senderId === conversation.otherUser.id) {
    return { key: message.id, type: 'received', message };
  }
  // The key of the outbox entry, so that the row survives the ack.
  const key = message.clientId;
  return { key, type: 'own', message, deliveryStatus: getDeliveryStatus(message, conversation) };
}

function createOutboxRow(entry) {
  if (entry.error) {
    return { key: entry.clientId, type: 'failed', message: entry };
  }
  return { key: entry.clientId, type: 'own', message: entry, deliveryStatus: 'sending' };
}

// The oldest loaded message gets no date row unless it is the first of the conversation:
// the list anchors its scroll position to the top row, which must not move when history loads.
function isFirstOfDay(message, previousMessage) {
  if (!previousMessage) {
    return message.sequenceNumber === 1;
  }
  const isLater = new Date(message.createdAt) > new Date(previousMessage.createdAt);
  return isLater && !isSameDay(message.createdAt, previousMessage.createdAt);
}

function insertDateRows(rows) {
  return rows.flatMap((row, index) => {
    if (!isFirstOfDay(row.message, rows[index - 1]?.message)) {
      return row;
    }
    return [{ key: `date:${row.key}`, type: 'date', date: row.message.createdAt }, row];
  });
}

/** Returns the list rows: the history in the server's order, the outbox, then the typing indicator. */
export function buildMessageRows({ conversation, history, outboxEntries, isTyping }) {
  const historyRows = history.map((message) => createMessageRow(message, conversation));
  // A message whose ack was lost is in both the history and the outbox.
  const historyKeys = new Set(historyRows.map((row) => row.key));
  const outboxRows = outboxEntries.map(createOutboxRow).filter((row) => !historyKeys.has(row.key));

  const introRows = history[0]?.sequenceNumber === 1 ? [INTRO_ROW] : [];
  const typingRows = isTyping ? [TYPING_ROW] : [];
  return [...introRows, ...insertDateRows([...historyRows, ...outboxRows]), ...typingRows];
}
