import { ApiError } from '../api/ApiError';
import { createBackoffTimer } from './backoff';

export const ACK_TIMEOUT_MS = 10_000;

/** Keeps a socket connected between `start()` and `stop()`. `createSocket` is Socket.IO's `io`. */
export function createSocketClient({ createSocket, url, token, onTokenRejected }) {
  const socket = createSocket(url, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    // Socket.IO's own reconnection covers neither a server-side disconnect nor a refused handshake.
    reconnection: false,
  });
  const reconnectTimer = createBackoffTimer(connectSocket);
  let isStarted = false;
  let isConnecting = false;

  function connectSocket() {
    // The server refuses a second handshake on one connection.
    if (!socket.connected && !isConnecting) {
      isConnecting = true;
      socket.connect();
    }
  }

  /** Connects at once, also when a reconnection is already scheduled. */
  function start() {
    isStarted = true;
    reconnectTimer.reset();
    connectSocket();
  }

  function stop() {
    isStarted = false;
    isConnecting = false;
    reconnectTimer.reset();
    socket.disconnect();
  }

  function handleConnect() {
    isConnecting = false;
    reconnectTimer.reset();
  }

  function handleConnectError(error) {
    if (error.message === 'not_authenticated') {
      stop();
      onTokenRejected();
    } else {
      scheduleReconnect();
    }
  }

  function scheduleReconnect() {
    isConnecting = false;
    if (isStarted) {
      reconnectTimer.schedule();
    }
  }

  async function waitForAck(event, payload) {
    // Socket.IO would buffer the event and send it later, out of the caller's control.
    if (!socket.connected) {
      throw new ApiError({ code: 'network_error', message: `${event}: socket is disconnected` });
    }
    try {
      return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload);
    } catch (error) {
      // After a network change, a dead connection looks open until the heartbeat expires.
      if (socket.connected) {
        socket.disconnect();
      }
      throw new ApiError({ code: 'network_error', message: `${event}: ${error.message}` });
    }
  }

  /** Resolves to the ack, or rejects with an ApiError ('network_error' when no ack arrived). */
  async function sendRequest(event, payload) {
    const ack = await waitForAck(event, payload);
    if (!ack.ok) {
      throw new ApiError(ack.error);
    }
    return ack;
  }

  /** Sends an event whose loss is harmless. */
  function sendBestEffort(event, payload) {
    sendRequest(event, payload).catch(() => {});
  }

  function subscribe(event, listener) {
    socket.on(event, listener);
    return () => {
      socket.off(event, listener);
    };
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', scheduleReconnect);

  return {
    start,
    stop,
    sendRequest,
    sendBestEffort,
    subscribe,
    isConnected: () => socket.connected,
  };
}
