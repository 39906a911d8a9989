import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { POST_STATUS_STYLES } from '../../constants/postStatuses';
import { useHasOwnPosts } from '../../hooks/posts/useHasOwnPosts';
import { useMyPosts } from '../../hooks/posts/useMyPosts';
import { useOwnerActions } from '../../hooks/posts/useOwnerActions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { isolateText } from '../../utils/text';
import { CreatePostButton } from '../posts/CreatePostButton';
import { OwnerActionConfirmation } from '../posts/OwnerActionConfirmation';
import { ActionSheet } from '../ui/ActionSheet';
import { PaginatedList } from '../ui/PaginatedList';
import { RowsSkeleton } from '../ui/Skeleton';
import { MyPostCard } from './MyPostCard';
import { SwipeableRow } from './SwipeableRow';

export function MyPostList({ status }) {
  const { t } = useTranslation();
  const query = useMyPosts(status);
  const hasOwnPosts = useHasOwnPosts();
  const { getActions, confirmation, clearConfirmation } = useOwnerActions();
  const [menuPost, setMenuPost] = useState(null);
  useRefetchOnFocus(query);

  const emptyStateName = hasOwnPosts === false ? 'noPosts' : status;
  const emptyState = {
    icon: POST_STATUS_STYLES[status].icon,
    title: t(`myPosts.empty.${emptyStateName}.title`),
    message: t(`myPosts.empty.${emptyStateName}.message`),
    children: <CreatePostButton />,
  };

  function renderRow({ item: post }) {
    const swipeActions = getActions(post).filter((action) => action.name !== 'edit');
    // The key keeps a recycled list cell from showing another post as swiped open.
    return (
      <SwipeableRow key={post.id} actions={swipeActions}>
        {(isSwiped) => (
          <MyPostCard post={post} isDisabled={isSwiped} onOpenMenu={() => setMenuPost(post)} />
        )}
      </SwipeableRow>
    );
  }

  return (
    <>
      <PaginatedList
        query={query}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
        renderItem={renderRow}
      />
      {menuPost && (
        <ActionSheet
          title={isolateText(menuPost.title)}
          actions={getActions(menuPost)}
          onClose={() => setMenuPost(null)}
        />
      )}
      <OwnerActionConfirmation confirmation={confirmation} onClose={clearConfirmation} />
    </>
  );
}
