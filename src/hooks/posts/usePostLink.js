import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '../../providers/SessionProvider';
import { popPendingPath, savePendingPath } from '../../storage/pendingPath';
import { getStartPath } from '../../utils/onboarding';
import { usePublicPost } from './usePublicPost';

/** Opens a shared post at once for an onboarded user, and after onboarding for a visitor. */
export function usePostLink(slug) {
  const query = usePublicPost(slug);
  const startPath = getStartPath(useSession());
  const isOnboarded = startPath === '/';
  const { id: postId, unavailableCode } = query.data ?? {};

  useFocusEffect(
    useCallback(() => {
      if (unavailableCode) {
        popPendingPath();
      } else if (!isOnboarded) {
        savePendingPath(`/p/${encodeURIComponent(slug)}`);
      } else if (postId) {
        // Unlike replace, dismissTo reuses a running main layout instead of mounting a second one.
        router.dismissTo(`/posts/${postId}`, { withAnchor: true });
      }
    }, [isOnboarded, postId, slug, unavailableCode]),
  );

  return { query, isOnboarded, openStartScreen: () => router.dismissTo(startPath) };
}
