import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetBlocked } from '../../hooks/safety/useSetBlocked';
import { useToast } from '../../providers/ToastProvider';
import { getDisplayName } from '../../utils/users';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

/** Confirms blocking `user`, or unblocking when `isBlocked`. */
export function BlockSheet({ user, isBlocked, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useSetBlocked(user.id);
  // Fixed on mount, so that a refetch cannot reverse the action while the sheet is open.
  const [shouldBlock] = useState(!isBlocked);
  const keyPrefix = shouldBlock ? 'blocking.block' : 'blocking.unblock';
  const name = getDisplayName(user);

  function handleSuccess() {
    showToast(t(`${keyPrefix}.done`, { name }));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t(`${keyPrefix}.title`, { name })}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      isDestructive={shouldBlock}
      mutation={mutation}
      onConfirm={() => mutation.mutate(shouldBlock, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
