import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useViewerLocation } from '../../hooks/location/useViewerLocation';
import { usePostDraft } from '../../hooks/posts/usePostDraft';
import { usePublishPost } from '../../hooks/posts/usePublishPost';
import { PostForm } from './PostForm';
import { RestoredDraftBanner } from './RestoredDraftBanner';

/** With `sourcePost`, the form starts as a copy of that post. */
export function NewPostForm({ sourcePost }) {
  const { t } = useTranslation();
  const viewerLocation = useViewerLocation();
  const draft = usePostDraft(sourcePost);
  const mutation = usePublishPost(draft);
  const fields = { ...draft.fields, point: draft.fields.point ?? viewerLocation.point };

  function publishPost() {
    mutation.mutate(fields, { onSuccess: (post) => router.replace(`/posts/${post.id}`) });
  }

  return (
    <PostForm
      fields={fields}
      notice={draft.isRestored && <RestoredDraftBanner onDiscard={draft.resetFields} />}
      submitLabel={t('postEditor.publish')}
      mutation={mutation}
      onChange={draft.updateFields}
      onSubmit={publishPost}
    />
  );
}
