import { useTranslation } from 'react-i18next';

import { useFeed } from '../../hooks/feed/useFeed';
import { useFeedFilters } from '../../hooks/feed/useFeedFilters';
import { useWidenFiltersAction } from '../../hooks/feed/useWidenFiltersAction';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatUpdateTime } from '../../utils/dates';
import { getEmptyFeedText } from '../../utils/feedLabels';
import { CreatePostButton } from '../posts/CreatePostButton';
import { Button } from '../ui/Button';
import { PaginatedList } from '../ui/PaginatedList';
import { FeedSkeleton } from './FeedSkeleton';
import { PostCard } from './PostCard';

function renderPost({ item }) {
  return <PostCard post={item} />;
}

export function FeedList({ searchQuery }) {
  const { t } = useTranslation();
  const feed = useFeed(searchQuery);
  const { radiusKm, category } = useFeedFilters();
  const isCompact = useIsCompactLayout();
  const time = formatUpdateTime(feed.dataUpdatedAt);

  return (
    <PaginatedList
      // Other filters show another list, which starts at its top.
      key={[radiusKm, category, searchQuery].join()}
      testID="feed-list"
      query={feed}
      renderItem={renderPost}
      // Each refresh updates the relative times of unchanged posts too.
      extraData={feed.dataUpdatedAt}
      skeleton={<FeedSkeleton />}
      offlineMessage={isCompact ? t('feed.offlineCompact', { time }) : t('feed.offline', { time })}
      emptyState={{
        ...getEmptyFeedText({ radiusKm, category, searchQuery }),
        icon: searchQuery ? 'search' : 'home',
        // The plain badge leaves room for the keyboard, or for the actions on a small screen.
        tone: searchQuery || isCompact ? 'accent' : undefined,
        children: <EmptyFeedActions />,
      }}
    />
  );
}

function EmptyFeedActions() {
  const widenAction = useWidenFiltersAction();

  return (
    <>
      <CreatePostButton />
      {widenAction && <Button variant="text" isCompact {...widenAction} />}
    </>
  );
}
