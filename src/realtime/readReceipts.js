import { isTransientError } from '../api/ApiError';

const STORE_KEY = 'pendingReadReceipts';

/** Keeps each conversation's latest read receipt in `store` until the server has answered it. */
export function createReadReceipts({ store, socketClient, onReceiptSent }) {
  /** Returns an object that maps a conversationId to its upToMessageId. */
  function getPendingReceipts() {
    return store.getValue(STORE_KEY) ?? {};
  }

  function removeReceipt(conversationId, upToMessageId) {
    const { [conversationId]: pendingMessageId, ...otherReceipts } = getPendingReceipts();
    if (pendingMessageId === upToMessageId) {
      store.setValue(STORE_KEY, otherReceipts);
    }
  }

  async function sendReceipt(conversationId, upToMessageId) {
    try {
      await socketClient.sendRequest('message:read', { conversationId, upToMessageId });
      onReceiptSent();
    } catch (error) {
      if (isTransientError(error)) {
        return;
      }
    }
    removeReceipt(conversationId, upToMessageId);
  }

  return {
    markRead(conversationId, upToMessageId) {
      store.setValue(STORE_KEY, { ...getPendingReceipts(), [conversationId]: upToMessageId });
      sendReceipt(conversationId, upToMessageId);
    },

    flushReceipts() {
      for (const [conversationId, upToMessageId] of Object.entries(getPendingReceipts())) {
        sendReceipt(conversationId, upToMessageId);
      }
    },
  };
}
