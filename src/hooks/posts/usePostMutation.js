import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';

const AFFECTED_QUERY_KEYS = [queryKeys.posts, queryKeys.conversations, queryKeys.users];

/**
 * A mutation that refreshes every view of a post when it settles.
 * It does so after a failure too, because a refusal usually means that the cached post is stale.
 */
export function usePostMutation(options) {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    onSettled: () => {
      AFFECTED_QUERY_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });
}
