import { useLocalSearchParams } from 'expo-router';

import { HelperPostView } from '../../../../components/postDetail/HelperPostView';
import { OwnerPostView } from '../../../../components/postDetail/OwnerPostView';
import { PostHeaderActions } from '../../../../components/postDetail/PostHeaderActions';
import { PostQueryState } from '../../../../components/posts/PostQueryState';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { usePost } from '../../../../hooks/posts/usePost';
import { useRefetchOnFocus } from '../../../../hooks/useRefetchOnFocus';
import { useSession } from '../../../../providers/SessionProvider';

export default function PostDetailScreen() {
  const { postId } = useLocalSearchParams();
  const { user } = useSession();
  const query = usePost(postId);
  useRefetchOnFocus(query);

  const author = query.data?.author;
  const isOwner = author?.id === user.id;

  // A link can replace this route's postId, and no sheet or error may carry over.
  return (
    <Screen key={postId}>
      <ScreenHeader>
        {author && <PostHeaderActions post={query.data} isOwner={isOwner} />}
      </ScreenHeader>
      <PostQueryState query={query}>
        {(post) => (isOwner ? <OwnerPostView post={post} /> : <HelperPostView post={post} />)}
      </PostQueryState>
    </Screen>
  );
}
