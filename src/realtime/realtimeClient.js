import { createCacheUpdater } from './cacheUpdater';
import { createMessageCache } from './messageCache';
import { createOutbox } from './outbox';
import { createReadReceipts } from './readReceipts';

export const PING_INTERVAL_MS = 30_000;

/** Connects one session's socket to its outbox, its receipts and the query cache. */
export function createRealtimeClient({
  userId,
  socketClient,
  store,
  queryClient,
  listMessages,
  generateId,
}) {
  const messageCache = createMessageCache({ queryClient, listMessages });
  const cacheUpdater = createCacheUpdater({ queryClient, messageCache });
  const outbox = createOutbox({
    store,
    socketClient,
    generateId,
    onMessageSent: cacheUpdater.applyMessage,
  });
  const readReceipts = createReadReceipts({
    store,
    socketClient,
    onReceiptSent: cacheUpdater.scheduleRefresh,
  });
  let pingTimer = null;

  function sendPing() {
    readReceipts.flushReceipts();
    socketClient.sendRequest('presence:ping').then(
      (ack) => cacheUpdater.applyUnreadCount(ack.unreadCount),
      // The next ping replaces a failed one.
      () => {},
    );
  }

  function stopPinging() {
    clearInterval(pingTimer);
    pingTimer = null;
  }

  function syncWithServer() {
    cacheUpdater.syncQueries();
    if (pingTimer !== null) {
      sendPing();
    }
  }

  function handleNewMessage(message) {
    cacheUpdater.applyMessage(message);
    if (message.senderId !== userId) {
      // If this is lost, the server marks the message delivered at the next connect.
      socketClient.sendBestEffort('message:delivered', {
        conversationId: message.conversationId,
        upToMessageId: message.id,
      });
    }
  }

  function stop() {
    stopPinging();
    cacheUpdater.cancelRefresh();
    socketClient.stop();
  }

  /** The socket stays open in the background, so that the outbox can drain, but pings stop. */
  function setDeviceState({ isOnline, isForeground }) {
    if (!isOnline) {
      stop();
      return;
    }
    stopPinging();
    socketClient.start();
    if (isForeground) {
      pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
      syncWithServer();
    }
  }

  socketClient.subscribe('connect', syncWithServer);
  socketClient.subscribe('message:new', handleNewMessage);
  socketClient.subscribe('message:delivered', cacheUpdater.applyDeliveryReceipt);
  socketClient.subscribe('message:read', cacheUpdater.applyReadReceipt);
  socketClient.subscribe('post:updated', cacheUpdater.refreshPosts);
  socketClient.subscribe('post:removed', cacheUpdater.refreshPosts);

  return { socketClient, outbox, readReceipts, messageCache, setDeviceState, stop };
}
