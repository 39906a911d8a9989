import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteCurrentUser } from '../../api/currentUser';
import { useSessionManager } from '../../providers/SessionProvider';
import { useToast } from '../../providers/ToastProvider';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { clearSession } = useSessionManager();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: deleteCurrentUser,
    onSuccess: async () => {
      await clearSession();
      showToast(t('deleteAccount.done'));
    },
  });
}
