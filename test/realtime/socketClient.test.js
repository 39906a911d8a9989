import { MAX_BACKOFF_DELAY_MS } from '../../src/realtime/backoff';
import { ACK_TIMEOUT_MS } from '../../src/realtime/socketClient';
import { buildError } from '../support/factories';
import { connectSocketClient, ROUND_TRIP_MS } from '../support/realtime';

jest.useFakeTimers();

test('reconnects after a server-side disconnect', async () => {
  const { server, socketClient } = await connectSocketClient();

  server.disconnectSockets();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(socketClient.isConnected()).toBe(true);
});

test('retries a handshake that was refused with service_unavailable', async () => {
  const { server, socketClient, onTokenRejected } = await connectSocketClient();
  server.handshakeErrorCode = 'service_unavailable';
  server.disconnectSockets();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  server.handshakeErrorCode = null;
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS + ROUND_TRIP_MS);

  expect(socketClient.isConnected()).toBe(true);
  expect(onTokenRejected).not.toHaveBeenCalled();
});

test('reports a refused token once and stops reconnecting', async () => {
  const { server, onTokenRejected } = await connectSocketClient();
  server.handshakeErrorCode = 'not_authenticated';

  server.disconnectSockets();
  await jest.advanceTimersByTimeAsync(3 * MAX_BACKOFF_DELAY_MS);

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

test('start skips the remaining backoff delay', async () => {
  const { server, socketClient } = await connectSocketClient();
  server.disconnectSockets();

  socketClient.start();
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

  expect(socketClient.isConnected()).toBe(true);
});

test('start sends no second handshake while one is pending', async () => {
  const { server, socketClient } = await connectSocketClient();
  const onConnect = jest.fn();
  socketClient.subscribe('connect', onConnect);
  server.disconnectSockets();

  socketClient.start();
  socketClient.start();
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

  expect(onConnect).toHaveBeenCalledTimes(1);
});

test('stays disconnected after stop', async () => {
  const { socketClient } = await connectSocketClient();

  socketClient.stop();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(socketClient.isConnected()).toBe(false);
});

test('closes a connection on which an ack times out', async () => {
  const { server, socketClient } = await connectSocketClient();
  server.ackDelayMs = 2 * ACK_TIMEOUT_MS;

  socketClient.sendBestEffort('typing');
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS);

  expect(socketClient.isConnected()).toBe(false);
});

test('rejects with network_error while disconnected', async () => {
  const { server, socketClient } = await connectSocketClient();
  server.setOffline(true);

  await expect(socketClient.sendRequest('typing')).rejects.toMatchObject({ code: 'network_error' });
  expect(server.receivedEvents).toEqual([]);
});

test('rejects with the body of an error ack', async () => {
  const { server, socketClient } = await connectSocketClient();
  server.sendError = buildError('rate_limited', { retryAfterSeconds: 12 });

  const result = socketClient.sendRequest('message:send').catch((error) => error);
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

  expect(await result).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 12 });
});
