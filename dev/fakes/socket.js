/** The part of a socket.io-client Socket that the app uses, connected to an in-process `server`. */
export function createFakeSocket(server) {
  const pendingRejections = new Set();
  let subscriptions = [];
  let handshakeTimer = null;

  function completeHandshake() {
    const errorMessage = server.getHandshakeError();
    if (errorMessage) {
      socket.receiveEvent('connect_error', new Error(errorMessage));
    } else {
      socket.connected = true;
      socket.receiveEvent('connect');
    }
  }

  function emitWithAck(event, payload, timeoutMs) {
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
      server.handleEvent({ event, payload }, resolve);
    });
  }

  const socket = {
    connected: false,

    connect() {
      handshakeTimer = setTimeout(completeHandshake);
    },

    disconnect() {
      clearTimeout(handshakeTimer);
      if (socket.connected) {
        socket.connected = false;
        socket.receiveEvent('disconnect');
        pendingRejections.forEach((reject) => reject(new Error('socket has been disconnected')));
        pendingRejections.clear();
      }
    },

    timeout(timeoutMs) {
      return { emitWithAck: (event, payload) => emitWithAck(event, payload, timeoutMs) };
    },

    on(event, listener) {
      subscriptions = [...subscriptions, { event, listener }];
    },

    off(event, listener) {
      subscriptions = subscriptions.filter(
        (subscription) => subscription.event !== event || subscription.listener !== listener,
      );
    },

    receiveEvent(event, payload) {
      subscriptions
        .filter((subscription) => subscription.event === event)
        .forEach(({ listener }) => listener(payload));
    },
  };
  return socket;
}
