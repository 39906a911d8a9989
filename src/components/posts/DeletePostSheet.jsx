import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../hooks/posts/useDeletePost';
import { useToast } from '../../providers/ToastProvider';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function DeletePostSheet({ postId, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useDeletePost(postId, () => {
    onClose();
    showToast(t('deletePost.success'));
    onDeleted?.();
  });

  return (
    <ConfirmationSheet
      isDestructive
      title={t('deletePost.title')}
      message={t('deletePost.message')}
      confirmLabel={t('deletePost.confirm')}
      cancelLabel={t('deletePost.cancel')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
