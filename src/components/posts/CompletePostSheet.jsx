import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { completePost } from '../../api/posts';
import { usePostTransition } from '../../hooks/posts/usePostTransition';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function CompletePostSheet({ conversation, onClose }) {
  const { t } = useTranslation();
  const mutation = usePostTransition(conversation, {
    mutationFn: () => completePost(conversation.post.id),
    onSuccess: () => {
      onClose();
      router.navigate(`/conversations/${conversation.id}/rate`);
    },
  });

  return (
    <ConfirmationSheet
      title={t('completePost.title')}
      message={t('completePost.message')}
      confirmLabel={t('completePost.confirm')}
      cancelLabel={t('completePost.cancel')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
