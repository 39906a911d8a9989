import { router } from 'expo-router';
import { View } from 'react-native';

import { formatDistance } from '../../utils/postLabels';
import { CategoryTag } from '../posts/CategoryTag';
import { NeededByTag } from '../posts/NeededByTag';
import { PostTagRow } from '../posts/PostTagRow';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconLabel } from '../ui/IconLabel';
import { RatingSummary } from '../ui/RatingSummary';
import { UserText } from '../ui/UserText';

export function PostCard({ post }) {
  return (
    <Card onPress={() => router.navigate(`/posts/${post.id}`)} className="gap-2.5">
      <PostTagRow createdAt={post.createdAt}>
        <CategoryTag category={post.category} />
        <NeededByTag neededBy={post.neededBy} />
      </PostTagRow>
      <View className="gap-1">
        <UserText variant="heading">{post.title}</UserText>
        {post.body !== '' && (
          <UserText variant="small" color="muted" numberOfLines={2}>
            {post.body.replace(/\s+/g, ' ')}
          </UserText>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AuthorSummary author={post.author} />
        <IconLabel icon="location" color="accent" weight="medium">
          {formatDistance(post.distanceKm)}
        </IconLabel>
      </View>
    </Card>
  );
}

function AuthorSummary({ author }) {
  return (
    <View className="min-w-[55%] flex-1 flex-row items-center gap-2">
      <Avatar user={author} size={30} />
      <UserText variant="label" align="start" numberOfLines={1} className="shrink">
        {author.displayName}
      </UserText>
      <View>
        <RatingSummary user={author} />
      </View>
    </View>
  );
}
