import { createFakeSocket } from './socket';

/**
 * An in-process Socket.IO server for the sockets of `userId`. Its switches:
 * - `ackDelayMs` delays each ack; the event itself is handled at once.
 * - `setOffline(true)` drops the connections and fails new ones.
 * - `sendError`, an error body, refuses each `message:send`.
 * - `handshakeErrorCode` refuses each handshake.
 */
export function createFakeSocketServer({ userId }) {
  const sockets = [];
  let isOffline = false;

  function storeMessage({ conversationId, clientId, text }) {
    const duplicate = server.messages.find((message) => message.clientId === clientId);
    if (duplicate) {
      return duplicate;
    }
    const message = server.addMessage({ conversationId, clientId, text, senderId: userId });
    server.emitEvent('message:new', message);
    return message;
  }

  function createAck({ event, payload }) {
    if (event === 'presence:ping') {
      return { ok: true, unreadCount: server.unreadCount };
    }
    if (event !== 'message:send') {
      return { ok: true };
    }
    if (server.sendError) {
      return { ok: false, error: server.sendError };
    }
    return { ok: true, message: storeMessage(payload) };
  }

  const server = {
    ackDelayMs: 0,
    sendError: null,
    handshakeErrorCode: null,
    unreadCount: 0,
    messages: [],
    receivedEvents: [],

    createSocket() {
      const socket = createFakeSocket(server);
      sockets.push(socket);
      return socket;
    },

    getHandshakeError() {
      return isOffline ? 'websocket error' : server.handshakeErrorCode;
    },

    handleEvent(receivedEvent, sendAck) {
      server.receivedEvents.push(receivedEvent);
      setTimeout(sendAck, server.ackDelayMs, createAck(receivedEvent));
    },

    getPayloads(eventName) {
      const events = server.receivedEvents.filter(({ event }) => event === eventName);
      return events.map(({ payload }) => payload);
    },

    getHistory(conversationId) {
      return server.messages.filter((message) => message.conversationId === conversationId);
    },

    /** Stores a message without emitting it. */
    addMessage(fields) {
      const message = {
        id: `message-${server.messages.length + 1}`,
        clientId: null,
        sequenceNumber: server.getHistory(fields.conversationId).length + 1,
        messageType: 'text',
        text: '',
        createdAt: new Date().toISOString(),
        deliveredAt: null,
        readAt: null,
        ...fields,
      };
      server.messages.push(message);
      return message;
    },

    emitEvent(event, payload) {
      const connectedSockets = sockets.filter((socket) => socket.connected);
      connectedSockets.forEach((socket) => socket.receiveEvent(event, payload));
    },

    disconnectSockets() {
      sockets.filter((socket) => socket.connected).forEach((socket) => socket.disconnect());
    },

    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      if (isOffline) {
        server.disconnectSockets();
      }
    },
  };
  return server;
}
