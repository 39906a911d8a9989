import { queryKeys } from '../constants/queryKeys';

// A burst of messages and receipts causes one refetch.
const REFRESH_DELAY_MS = 400;

/** Applies socket events to the query cache. HTTP responses are authoritative. */
export function createCacheUpdater({ queryClient, messageCache }) {
  let refreshTimer = null;

  function invalidateQueries(queryKey) {
    queryClient.invalidateQueries({ queryKey });
  }

  function cancelRefresh() {
    clearTimeout(refreshTimer);
    refreshTimer = null;
  }

  function refreshConversations() {
    cancelRefresh();
    invalidateQueries(queryKeys.conversations);
  }

  function scheduleRefresh() {
    refreshTimer ??= setTimeout(refreshConversations, REFRESH_DELAY_MS);
  }

  function refreshPosts() {
    refreshConversations();
    invalidateQueries(queryKeys.posts);
  }

  /** Refetches whatever a missed event could have changed. */
  function syncQueries() {
    refreshConversations();
    invalidateQueries(queryKeys.messages);
    invalidateQueries(queryKeys.postDetails);
    invalidateQueries(queryKeys.myPostLists);
  }

  function applyMessage(message) {
    messageCache.addMessages(message.conversationId, [message]);
    if (message.messageType === 'offered') {
      refreshPosts();
    } else {
      scheduleRefresh();
    }
  }

  /** `field` is the sequence number in Conversation that the receipt advances. */
  function applyReceipt(field, { conversationId, upToSequenceNumber }) {
    const queryKey = queryKeys.conversation(conversationId);
    const state = queryClient.getQueryState(queryKey);
    if (!state?.data || state.data[field] >= upToSequenceNumber) {
      return;
    }
    queryClient.setQueryData(queryKey, { ...state.data, [field]: upToSequenceNumber });
    // A response in flight may predate the receipt.
    if (state.fetchStatus === 'fetching') {
      invalidateQueries(queryKey);
    }
  }

  function applyUnreadCount(unreadCount) {
    if (queryClient.getQueryData(queryKeys.unreadCount)?.unreadCount !== unreadCount) {
      syncQueries();
    }
  }

  return {
    applyMessage,
    applyDeliveryReceipt: (receipt) => applyReceipt('lastDeliveredSequenceNumber', receipt),
    applyReadReceipt: (receipt) => applyReceipt('lastReadSequenceNumber', receipt),
    applyUnreadCount,
    refreshPosts,
    syncQueries,
    scheduleRefresh,
    cancelRefresh,
  };
}
