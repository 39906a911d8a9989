import { useMutation } from '@tanstack/react-query';

import { useInvalidateUserContent } from '../useInvalidateUserContent';

/**
 * A mutation that refreshes every view of a post when it settles.
 * It does so after a failure too, because a refusal usually means that the cached post is stale.
 */
export function usePostMutation(options) {
  const invalidateUserContent = useInvalidateUserContent();

  return useMutation({ ...options, onSettled: invalidateUserContent });
}
