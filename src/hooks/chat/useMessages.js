import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRealtime } from '../../providers/RealtimeProvider';
import { useOutboxEntries } from './useOutboxEntries';

const EMPTY_HISTORY = [];

/** Returns the stored messages of `conversation`, their query, and its unsent messages. */
export function useMessages(conversation) {
  const { messageCache } = useRealtime();
  const outboxEntries = useOutboxEntries(conversation.id);
  const historyQuery = useQuery({
    ...messageCache.getQueryOptions(conversation.id),
    // Unsent messages are shown even when the history was never loaded.
    placeholderData: outboxEntries.length > 0 ? EMPTY_HISTORY : undefined,
  });
  const { data: history = EMPTY_HISTORY, refetch } = historyQuery;

  const { lastSequenceNumber } = conversation;
  const isOutdated = history.length > 0 && history.at(-1).sequenceNumber < lastSequenceNumber;
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, lastSequenceNumber, refetch]);

  return { history, historyQuery, outboxEntries };
}
