import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../constants/queryKeys';
import { useSavePost } from './useSavePost';

function applyPostStatus(conversation, post) {
  return {
    ...conversation,
    post: { ...conversation.post, status: post.status },
    isAssignedHelper: post.helperId === conversation.helperId,
  };
}

/** A status change of the post of `conversation`, which shows it without waiting for a refetch. */
export function usePostTransition(conversation, { mutationFn, onSuccess }) {
  const queryClient = useQueryClient();

  return useSavePost({
    mutationFn,
    onSuccess: (post) => {
      queryClient.setQueryData(queryKeys.conversation(conversation.id), (cachedConversation) =>
        applyPostStatus(cachedConversation ?? conversation, post),
      );
      onSuccess();
    },
  });
}
