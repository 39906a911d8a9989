import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { POST_STATUS_STYLES } from '../../constants/postStatuses';
import { formatRelativeTime } from '../../utils/dates';
import { isPostActive } from '../../utils/postStatus';
import { CategoryTag } from '../posts/CategoryTag';
import { NeededByTag } from '../posts/NeededByTag';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { UserText } from '../ui/UserText';

export function PostSummaryCard({ post, isStatusShown, children }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <CategoryTag category={post.category} />
          {isStatusShown && (
            <Tag
              tone={POST_STATUS_STYLES[post.status].tone}
              label={t(`postStatus.${post.status}`)}
            />
          )}
          {isPostActive(post) && <NeededByTag neededBy={post.neededBy} />}
        </View>
        <AppText variant="caption" color="muted" align="end" className="max-w-[35%] pt-[5px]">
          {formatRelativeTime(post.createdAt)}
        </AppText>
      </View>
      <UserText role="heading" variant="title">
        {post.title}
      </UserText>
      {Boolean(post.body) && <UserText selectable>{post.body}</UserText>}
      {children}
    </Card>
  );
}
