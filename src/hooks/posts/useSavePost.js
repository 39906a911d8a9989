import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';
import { usePostMutation } from './usePostMutation';

/** A post mutation whose `mutationFn` resolves to a PostDetail, which replaces the cached one. */
export function useSavePost({ mutationFn, onSuccess }) {
  const queryClient = useQueryClient();

  return usePostMutation({
    mutationFn,
    onSuccess: (post) => {
      queryClient.setQueryData(queryKeys.post(post.id), post);
      onSuccess?.(post);
    },
  });
}
