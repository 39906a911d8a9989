import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getConversation } from '../../api/conversations';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';

export function useConversation(conversationId) {
  const queryClient = useQueryClient();

  function findInboxRow() {
    const pages = queryClient.getQueryData(queryKeys.inbox)?.pages ?? [];
    return pages.flatMap((page) => page.results).find((row) => row.id === conversationId);
  }

  return useQuery({
    queryKey: queryKeys.conversation(conversationId),
    queryFn: () => getConversation(conversationId),
    // The Inbox row renders at once, also offline, and counts as stale.
    initialData: findInboxRow,
    initialDataUpdatedAt: 0,
    meta: createPersistedMeta(),
  });
}
