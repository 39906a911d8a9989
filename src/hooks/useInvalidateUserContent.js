import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../constants/queryKeys';

/** Returns a function that refetches users, posts and conversations, which embed one another. */
export function useInvalidateUserContent() {
  const queryClient = useQueryClient();

  return function invalidateUserContent() {
    for (const queryKey of [queryKeys.users, queryKeys.posts, queryKeys.conversations]) {
      queryClient.invalidateQueries({ queryKey });
    }
  };
}
