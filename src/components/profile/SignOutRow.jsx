import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionManager } from '../../providers/SessionProvider';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ListRow } from '../ui/ListRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSessionManager();
  const isOnline = useIsOnline();
  const mutation = useMutation({ mutationFn: signOut });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        label={t('signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('signOut.title')}
          message={isOnline ? t('signOut.message') : t('signOut.offlineMessage')}
          confirmLabel={t('signOut.confirm')}
          mutation={mutation}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
