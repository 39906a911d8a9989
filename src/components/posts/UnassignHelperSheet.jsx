import { useTranslation } from 'react-i18next';

import { unassignHelper } from '../../api/posts';
import { usePostTransition } from '../../hooks/posts/usePostTransition';
import { getDisplayName } from '../../utils/users';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function UnassignHelperSheet({ conversation, onClose }) {
  const { t } = useTranslation();
  const mutation = usePostTransition(conversation, {
    mutationFn: () => unassignHelper(conversation.post.id),
    onSuccess: onClose,
  });

  return (
    <ConfirmationSheet
      title={t('unassignHelper.title')}
      message={t('unassignHelper.message', { name: getDisplayName(conversation.otherUser) })}
      confirmLabel={t('unassignHelper.confirm')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
