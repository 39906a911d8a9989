// A history is an array of Message in ascending sequenceNumber order.

export const MAX_SYNC_PAGE_COUNT = 10;

/** A message already in `history` keeps its identity, so its row does not re-render. */
export function mergeMessages(history, messages) {
  const entries = [...messages, ...history].map((message) => [message.sequenceNumber, message]);
  const uniqueMessages = [...new Map(entries).values()];
  return uniqueMessages.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Returns the messages after the last gap in `history`. */
function getContiguousTail(history) {
  const startIndex = history.findLastIndex(
    (message, index) => history[index - 1]?.sequenceNumber !== message.sequenceNumber - 1,
  );
  return history.slice(startIndex);
}

export function hasSequenceGap(history) {
  return getContiguousTail(history).length < history.length;
}

export function hasOlderMessages(history) {
  return history.length > 0 && history[0].sequenceNumber > 1;
}

/**
 * Fetches pages backward from the newest until they join the cached history, and resolves to a
 * history without gaps. After MAX_SYNC_PAGE_COUNT pages, the cached part is dropped instead, and
 * loads again as older history.
 */
export async function syncMessages({ getCachedHistory, fetchPage }) {
  let history = [];
  let tail = [];

  for (let pageCount = 0; pageCount < MAX_SYNC_PAGE_COUNT; pageCount += 1) {
    const page = await fetchPage({ beforeSequenceNumber: tail[0]?.sequenceNumber });
    // The cache is read after each request, because socket events extend it in the meantime.
    history = mergeMessages(getCachedHistory(), [...history, ...page.results]);
    tail = getContiguousTail(history);
    if (tail.length === history.length) {
      break;
    }
  }
  return tail;
}
