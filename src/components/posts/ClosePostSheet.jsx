import { useTranslation } from 'react-i18next';

import { closePost } from '../../api/posts';
import { useSavePost } from '../../hooks/posts/useSavePost';
import { useToast } from '../../providers/ToastProvider';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function ClosePostSheet({ postId, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useSavePost({
    mutationFn: () => closePost(postId),
    onSuccess: () => {
      onClose();
      showToast(t('closePost.success'));
    },
  });

  return (
    <ConfirmationSheet
      title={t('closePost.title')}
      message={t('closePost.message')}
      confirmLabel={t('closePost.confirm')}
      cancelLabel={t('closePost.cancel')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
