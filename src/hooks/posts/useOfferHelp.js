import { useQueryClient } from '@tanstack/react-query';

import { createOffer } from '../../api/posts';
import { queryKeys } from '../../constants/queryKeys';
import { usePush } from '../../providers/PushProvider';
import { usePostMutation } from './usePostMutation';

export function useOfferHelp(postId) {
  const queryClient = useQueryClient();
  const { suggestPermission } = usePush();

  return usePostMutation({
    mutationFn: () => createOffer(postId),
    onSuccess: (conversation) => {
      queryClient.setQueryData(queryKeys.conversation(conversation.id), conversation);
      suggestPermission();
    },
  });
}
