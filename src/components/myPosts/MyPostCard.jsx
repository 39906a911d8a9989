import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CATEGORY_STYLES } from '../../constants/categories';
import { formatRelativeTime } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { UserText } from '../ui/UserText';

export function MyPostCard({ post, isDisabled, onOpenMenu }) {
  const { t } = useTranslation();

  return (
    <Card hasPadding={false} className="flex-row items-center pe-1">
      <Pressable
        role="button"
        disabled={isDisabled}
        onPress={() => router.navigate(`/posts/${post.id}`)}
        className="flex-1 flex-row items-center gap-3 py-4 ps-4 active:opacity-60"
      >
        <IconBadge {...CATEGORY_STYLES[post.category]} size={48} isSquare />
        <View className="flex-1 gap-1.5">
          <UserText weight="medium" numberOfLines={3}>
            {post.title}
          </UserText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Tag
              icon="hand-left"
              tone={post.offerCount > 0 ? 'accent' : 'neutral'}
              label={getOfferCountLabel(post, t)}
            />
            <AppText variant="caption" color="muted">
              {formatRelativeTime(post.createdAt)}
            </AppText>
            {post.status === 'done' && !post.hasRated && (
              <Tag icon="star" tone="warning" label={t('myPosts.notRated')} />
            )}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-vertical"
        variant="text"
        label={t('myPosts.openMenu', { title: post.title })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

function getOfferCountLabel({ status, offerCount }, t) {
  if (status === 'closed' && offerCount === 0) {
    return t('myPosts.closedWithoutOffers');
  }
  return t('post.offerCount', { count: offerCount });
}
