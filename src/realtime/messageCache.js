import { queryKeys } from '../constants/queryKeys';
import { createPersistedMeta } from '../storage/queryPersistence';
import { hasSequenceGap, mergeMessages, syncMessages } from './messageHistory';

export const MAX_PERSISTED_MESSAGE_COUNT = 50;

const HISTORY_META = createPersistedMeta((history) => history.slice(-MAX_PERSISTED_MESSAGE_COUNT));

/** Holds each conversation's history in `queryClient`. */
export function createMessageCache({ queryClient, listMessages }) {
  function getHistory(conversationId) {
    return queryClient.getQueryData(queryKeys.conversationMessages(conversationId)) ?? [];
  }

  function getQueryOptions(conversationId) {
    return {
      queryKey: queryKeys.conversationMessages(conversationId),
      queryFn: () =>
        syncMessages({
          getCachedHistory: () => getHistory(conversationId),
          fetchPage: (params) => listMessages(conversationId, params),
        }),
      staleTime: 0,
      // Structural sharing compares by index, so it would copy every message after a prepend.
      structuralSharing: false,
      meta: HISTORY_META,
    };
  }

  function addMessages(conversationId, messages) {
    const cachedHistory = getHistory(conversationId);
    const history = mergeMessages(cachedHistory, messages);
    queryClient.setQueryData(queryKeys.conversationMessages(conversationId), history);

    if (cachedHistory.length === 0 || hasSequenceGap(history)) {
      queryClient.prefetchQuery(getQueryOptions(conversationId));
    }
  }

  async function loadOlderMessages(conversationId) {
    const beforeSequenceNumber = getHistory(conversationId)[0].sequenceNumber;
    const page = await listMessages(conversationId, { beforeSequenceNumber });
    addMessages(conversationId, page.results);
  }

  return { getQueryOptions, addMessages, loadOlderMessages };
}
