import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePost } from '../../api/posts';
import { useToast } from '../../providers/ToastProvider';
import { getChangedFields, getPostFields } from '../../utils/postFields';
import { useExitGuard } from '../useExitGuard';
import { useSavePost } from './useSavePost';

export function useEditPost(post) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // Only the edits are state, so untouched fields follow a refetched post and are never sent.
  const [edits, setEdits] = useState({});
  const fields = { ...getPostFields(post), ...edits };
  const changedFields = getChangedFields(post, fields);

  const mutation = useSavePost({
    mutationFn: () => updatePost(post.id, changedFields),
    onSuccess: () => showToast(t('postEditor.saved')),
  });
  const isSaved = mutation.isSuccess;
  const exitGuard = useExitGuard(Object.keys(changedFields).length > 0 && !isSaved);

  // An effect, so that the guard is released before the navigation.
  useEffect(() => {
    if (isSaved) {
      router.dismissTo(`/posts/${post.id}`);
    }
  }, [isSaved, post.id]);

  return {
    fields,
    updateFields: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    mutation,
    exitGuard,
  };
}
