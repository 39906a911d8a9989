import { usePost } from '../../hooks/posts/usePost';
import { PostQueryState } from '../posts/PostQueryState';
import { NewPostForm } from './NewPostForm';

export function CopiedPostForm({ sourcePostId, offlineMessage }) {
  const query = usePost(sourcePostId);

  return (
    <PostQueryState query={query} offlineMessage={offlineMessage}>
      {(post) => <NewPostForm sourcePost={post} />}
    </PostQueryState>
  );
}
