import { createFakeSocketServer } from '../../dev/fakes/socketServer';
import { createSocketClient } from '../../src/realtime/socketClient';
import { CURRENT_USER_ID } from './factories';

const PAGE_SIZE = 20;

/** Long enough for the fake server's undelayed handshakes and acks; shorter than any backoff. */
export const ROUND_TRIP_MS = 50;

/** Requires fake timers. */
export async function connectSocketClient() {
  const server = createFakeSocketServer({ userId: CURRENT_USER_ID });
  const onTokenRejected = jest.fn();
  const socketClient = createSocketClient({
    createSocket: server.createSocket,
    token: 'test-token',
    onTokenRejected,
  });
  socketClient.start();
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
  return { server, socketClient, onTokenRejected };
}

/** Returns the response of GET /conversations/{id}/messages for the server's `history`. */
export function getMessagePage(history, { beforeSequenceNumber = Infinity }) {
  const olderMessages = history.filter((message) => message.sequenceNumber < beforeSequenceNumber);
  return { results: olderMessages.slice(-PAGE_SIZE), hasMore: olderMessages.length > PAGE_SIZE };
}

export function getTexts(messages) {
  return messages.map((message) => message.text);
}
