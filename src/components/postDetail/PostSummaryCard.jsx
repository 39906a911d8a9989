import { useTranslation } from 'react-i18next';

import { POST_STATUS_STYLES } from '../../constants/postStatuses';
import { isPostActive } from '../../utils/postStatus';
import { CategoryTag } from '../posts/CategoryTag';
import { NeededByTag } from '../posts/NeededByTag';
import { PostTagRow } from '../posts/PostTagRow';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { UserText } from '../ui/UserText';

export function PostSummaryCard({ post, isStatusShown, children }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-3">
      <PostTagRow createdAt={post.createdAt}>
        <CategoryTag category={post.category} />
        {isStatusShown && (
          <Tag tone={POST_STATUS_STYLES[post.status].tone} label={t(`postStatus.${post.status}`)} />
        )}
        {isPostActive(post) && <NeededByTag neededBy={post.neededBy} />}
      </PostTagRow>
      <UserText role="heading" variant="title">
        {post.title}
      </UserText>
      {Boolean(post.body) && <UserText selectable>{post.body}</UserText>}
      {children}
    </Card>
  );
}
