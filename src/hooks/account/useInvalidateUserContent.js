import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';

/** Returns a function that refetches every response that embeds a user or depends on a block. */
export function useInvalidateUserContent() {
  const queryClient = useQueryClient();

  return function invalidateUserContent() {
    for (const queryKey of [queryKeys.users, queryKeys.posts, queryKeys.conversations]) {
      queryClient.invalidateQueries({ queryKey });
    }
  };
}
