import { Footer } from '../ui/Footer';
import { ScrollContent } from '../ui/ScrollContent';
import { AreaCard } from './AreaCard';
import { AuthorCard } from './AuthorCard';
import { PostSummaryCard } from './PostSummaryCard';
import { VisitorActions } from './VisitorActions';

export function VisitorPostView({ post }) {
  return (
    <>
      <ScrollContent>
        <PostSummaryCard post={post} isStatusShown={post.status !== 'open'} />
        <AuthorCard author={post.author} />
        <AreaCard post={post} isDistanceShown />
      </ScrollContent>
      <Footer>
        <VisitorActions post={post} />
      </Footer>
    </>
  );
}
