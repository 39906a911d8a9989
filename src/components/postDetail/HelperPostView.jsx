import { Footer } from '../ui/Footer';
import { ScrollContent } from '../ui/ScrollContent';
import { AreaCard } from './AreaCard';
import { AuthorCard } from './AuthorCard';
import { HelperActions } from './HelperActions';
import { PostSummaryCard } from './PostSummaryCard';

export function HelperPostView({ post }) {
  return (
    <>
      <ScrollContent>
        <PostSummaryCard post={post} isStatusShown={post.status !== 'open'} />
        <AuthorCard author={post.author} />
        <AreaCard post={post} isDistanceShown />
      </ScrollContent>
      <Footer>
        <HelperActions post={post} />
      </Footer>
    </>
  );
}
