import { isTransientError } from '../api/ApiError';
import { createBackoffTimer } from './backoff';

const STORE_KEY = 'outbox';
const NO_ENTRIES = [];

/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId Stays the same across resends, so the server drops duplicates.
 * @property {string} conversationId
 * @property {string} text
 * @property {string} createdAt
 * @property {{code: string, retryAfterSeconds?: number} | null} error Set once the server refuses it.
 */

/** The queue of unacknowledged messages, persisted in `store` and sent in order, one at a time. */
export function createOutbox({ store, socketClient, generateId, onMessageSent }) {
  const retryTimer = createBackoffTimer(flushEntries);
  let isSending = false;

  /** @returns {OutboxEntry[]} */
  function getEntries() {
    return store.getValue(STORE_KEY) ?? NO_ENTRIES;
  }

  function getEntriesExcept(clientId) {
    return getEntries().filter((entry) => entry.clientId !== clientId);
  }

  function appendEntry(entry) {
    const pendingEntry = { ...entry, createdAt: new Date().toISOString(), error: null };
    store.setValue(STORE_KEY, [...getEntriesExcept(entry.clientId), pendingEntry]);
    flushEntries();
    return pendingEntry;
  }

  function removeEntry({ clientId }) {
    return store.setValue(STORE_KEY, getEntriesExcept(clientId));
  }

  function markFailed({ clientId }, { code, retryAfterSeconds }) {
    const entries = getEntries().map((entry) =>
      entry.clientId === clientId ? { ...entry, error: { code, retryAfterSeconds } } : entry,
    );
    store.setValue(STORE_KEY, entries);
  }

  /** Resolves to whether the server's answer is final. */
  async function sendEntry(entry) {
    const { conversationId, text, clientId } = entry;
    try {
      const ack = await socketClient.sendRequest('message:send', {
        conversationId,
        text,
        clientId,
      });
      // In this order, the message is never absent from both the history and the outbox.
      onMessageSent(ack.message);
      removeEntry(entry);
    } catch (error) {
      if (isTransientError(error)) {
        return false;
      }
      markFailed(entry, error);
    }
    return true;
  }

  async function flushEntries() {
    const nextEntry = getEntries().find((entry) => !entry.error);
    if (!nextEntry || isSending || !socketClient.isConnected()) {
      return;
    }

    isSending = true;
    const isSettled = await sendEntry(nextEntry);
    isSending = false;

    if (isSettled) {
      retryTimer.reset();
      flushEntries();
    } else if (socketClient.isConnected()) {
      retryTimer.schedule();
    }
  }

  socketClient.subscribe('connect', flushEntries);
  socketClient.subscribe('disconnect', retryTimer.reset);

  return {
    getEntries,
    subscribe: store.subscribe,
    enqueueMessage: (conversationId, text) =>
      appendEntry({ clientId: generateId(), conversationId, text }),
    retryEntry: appendEntry,
    discardEntry: removeEntry,
  };
}
