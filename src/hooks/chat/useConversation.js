import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getConversation } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { usePresenceInterval } from './usePresenceInterval';

export function useConversation(conversationId) {
  const queryClient = useQueryClient();
  const refetchInterval = usePresenceInterval();

  function findInboxRow() {
    const pages = queryClient.getQueryData(queryKeys.inbox)?.pages ?? [];
    return pages.flatMap((page) => page.results).find((row) => row.id === conversationId);
  }

  return useQuery({
    queryKey: queryKeys.conversation(conversationId),
    queryFn: () => getConversation(conversationId),
    // The Inbox row renders at once, also offline.
    initialData: findInboxRow,
    staleTime: 0,
    refetchInterval,
    meta: createPersistedMeta(),
  });
}
