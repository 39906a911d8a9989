import { useQuery } from '@tanstack/react-query';

import { listOwnPosts } from '../../api/posts';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';

/** Whether the user has a post in any status. Undefined until that is known. */
export function useHasOwnPosts() {
  const { data: hasOwnPosts } = useQuery({
    queryKey: queryKeys.myPosts('any'),
    queryFn: async () => (await listOwnPosts()).results.length > 0,
    meta: createPersistedMeta(),
  });
  return hasOwnPosts;
}
