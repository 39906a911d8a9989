import { useMutation } from '@tanstack/react-query';

import { useRealtime } from '../../providers/RealtimeProvider';
import { useToast } from '../../providers/ToastProvider';
import { hasOlderMessages } from '../../realtime/messageHistory';
import { useIsOnline } from '../useIsOnline';

export function useOlderMessages(conversationId, history) {
  const { messageCache } = useRealtime();
  const { showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: messageCache.loadOlderMessages,
    onError: showErrorToast,
  });
  const canLoad = isOnline && hasOlderMessages(history);

  function loadPage() {
    if (canLoad && !isPending) {
      mutate(conversationId);
    }
  }

  return { canLoad, isLoading: isPending, loadPage };
}
