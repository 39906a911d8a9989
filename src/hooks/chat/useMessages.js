import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRealtime } from '../../providers/RealtimeProvider';
import { useOutboxEntries } from './useOutboxEntries';

const EMPTY_HISTORY = [];

/** Returns the stored messages of `conversation`, their query, and its unsent messages. */
export function useMessages(conversation) {
  const { messageCache } = useRealtime();
  const outboxEntries = useOutboxEntries(conversation.id);
  const query = useQuery(messageCache.getQueryOptions(conversation.id));
  const { data: history = EMPTY_HISTORY, refetch } = query;
  // Unsent messages are shown even while the history is loading, or after it failed to load.
  const historyQuery = outboxEntries.length > 0 ? { ...query, data: history } : query;

  const { lastSequenceNumber } = conversation;
  const isOutdated = history.length > 0 && history.at(-1).sequenceNumber < lastSequenceNumber;
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, lastSequenceNumber, refetch]);

  return { history, historyQuery, outboxEntries };
}
