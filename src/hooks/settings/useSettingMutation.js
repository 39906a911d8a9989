import { useMutation, useQueryClient } from '@tanstack/react-query';

/** A mutation whose response is the new data of `queryKey`. Calls run in order. */
export function useSettingMutation(queryKey, mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    scope: { id: queryKey.join() },
    onSuccess: async (data) => {
      // A refetch in flight may predate this write.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, data);
    },
  });
}
