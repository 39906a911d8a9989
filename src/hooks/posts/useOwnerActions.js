import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPostActive } from '../../utils/postStatus';

/**
 * `getActions(post)` lists what its author can do, as `{name, label, icon, tone, onPress}`.
 * Close and Delete set `confirmation`, which OwnerActionConfirmation renders.
 */
export function useOwnerActions() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState(null);

  function getActions(post) {
    const editAction = {
      name: 'edit',
      icon: 'create',
      tone: 'accent',
      onPress: () => router.navigate(`/posts/${post.id}/edit`),
    };
    const copyAction = {
      name: 'copy',
      icon: 'repeat',
      tone: 'accent',
      onPress: () => router.navigate(`/posts/new?sourcePostId=${post.id}`),
    };
    const closeAction = {
      name: 'close',
      icon: 'lock-closed',
      tone: 'neutral',
      onPress: () => setConfirmation({ actionName: 'close', postId: post.id }),
    };
    const deleteAction = {
      name: 'delete',
      icon: 'trash',
      tone: 'danger',
      onPress: () => setConfirmation({ actionName: 'delete', postId: post.id }),
    };

    const actions = isPostActive(post)
      ? [editAction, closeAction, deleteAction]
      : [copyAction, deleteAction];
    return actions.map((action) => ({ ...action, label: t(`postDetail.actions.${action.name}`) }));
  }

  return { getActions, confirmation, clearConfirmation: () => setConfirmation(null) };
}
