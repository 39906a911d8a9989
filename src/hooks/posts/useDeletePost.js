import { deletePost } from '../../api/posts';
import { usePostMutation } from './usePostMutation';

// A retry after a lost response finds the post already removed, which is the requested result.
function ignorePostRemoved(error) {
  if (error.code !== 'post_removed') {
    throw error;
  }
}

export function useDeletePost(postId, onSuccess) {
  return usePostMutation({
    mutationFn: () => deletePost(postId).catch(ignorePostRemoved),
    onSuccess,
  });
}
