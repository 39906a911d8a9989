import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateCurrentUser } from '../../api/currentUser';
import { queryKeys } from '../../constants/queryKeys';
import { useSessionManager } from '../../providers/SessionProvider';

/** A mutation whose `mutationFn` resolves to CurrentUser; by default, PATCH /me. */
export function useUpdateCurrentUser(mutationFn = updateCurrentUser) {
  const queryClient = useQueryClient();
  const { setCurrentUser } = useSessionManager();

  return useMutation({
    mutationFn,
    // One scope runs these mutations in order, so the last response is the current state.
    scope: { id: 'currentUser' },
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      await setCurrentUser(user);
    },
  });
}
