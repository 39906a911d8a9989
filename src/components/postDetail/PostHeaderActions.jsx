import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharePost } from '../../hooks/posts/useSharePost';
import { ReportSheet } from '../safety/ReportSheet';
import { IconButton } from '../ui/IconButton';

export function PostHeaderActions({ post, isOwner }) {
  const { t } = useTranslation();
  const sharePost = useSharePost(post);
  const [isReportOpen, setIsReportOpen] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label={t('postDetail.actions.share')} onPress={sharePost} />
      {!isOwner && (
        <IconButton
          icon="flag-outline"
          label={t('postDetail.actions.report')}
          onPress={() => setIsReportOpen(true)}
        />
      )}
      {isReportOpen && (
        <ReportSheet targetType="post" targetId={post.id} onClose={() => setIsReportOpen(false)} />
      )}
    </>
  );
}
