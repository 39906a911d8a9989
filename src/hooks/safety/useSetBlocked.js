import { useMutation } from '@tanstack/react-query';

import { blockUser, unblockUser } from '../../api/blocks';
import { useInvalidateUserContent } from '../useInvalidateUserContent';

/** `mutate(true)` blocks `userId`; `mutate(false)` unblocks. */
export function useSetBlocked(userId) {
  const invalidateUserContent = useInvalidateUserContent();

  return useMutation({
    mutationFn: (shouldBlock) => (shouldBlock ? blockUser(userId) : unblockUser(userId)),
    onSuccess: invalidateUserContent,
  });
}
