import { useMemo, useSyncExternalStore } from 'react';

import { useRealtime } from '../../providers/RealtimeProvider';

export function useOutboxEntries(conversationId) {
  const { outbox } = useRealtime();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);

  return useMemo(
    () => entries.filter((entry) => entry.conversationId === conversationId),
    [entries, conversationId],
  );
}
