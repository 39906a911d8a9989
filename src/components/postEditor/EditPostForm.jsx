import { useTranslation } from 'react-i18next';

import { useEditPost } from '../../hooks/posts/useEditPost';
import { DiscardSheet } from './DiscardSheet';
import { PostForm } from './PostForm';

export function EditPostForm({ post }) {
  const { t } = useTranslation();
  const { fields, updateFields, mutation, exitGuard } = useEditPost(post);

  return (
    <>
      <PostForm
        fields={fields}
        savedNeededBy={post.neededBy}
        submitLabel={t('actions.save')}
        mutation={mutation}
        onChange={updateFields}
        onSubmit={() => mutation.mutate()}
      />
      {exitGuard.isExitPending && (
        <DiscardSheet
          title={t('postEditor.discard.changesTitle')}
          onDiscard={exitGuard.confirmExit}
          onClose={exitGuard.cancelExit}
        />
      )}
    </>
  );
}
