import { useServices } from '../../providers/ServicesProvider';
import { useToast } from '../../providers/ToastProvider';

export function useSharePost(post) {
  const { shareText } = useServices();
  const { showErrorToast } = useToast();

  return function sharePost() {
    // On its own line, the link is not reordered by a right-to-left title.
    shareText(`${post.title}\n${post.shareUrl}`).catch(showErrorToast);
  };
}
