import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteEmailAddress, useSetEmailAddress } from '../../hooks/settings/useEmailAddress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../providers/ToastProvider';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { IconHeadline } from '../ui/IconHeadline';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { ScrollContent } from '../ui/ScrollContent';

export function EmailStatus({ address: { email, isConfirmed }, onEdit }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const keyPrefix = isConfirmed ? 'emailSettings.confirmedState' : 'emailSettings.unconfirmedState';
  useAnnouncement(t(`${keyPrefix}.title`));

  return (
    <ScrollContent>
      <IconHeadline
        icon={isConfirmed ? 'checkmark-circle' : 'mail-unread'}
        tone={isConfirmed ? 'success' : 'accent'}
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`, { email })}
      />
      {!isConfirmed && <ResendButton email={email} />}
      <ListCard>
        <ListRow icon="create" label={t('emailSettings.change')} onPress={onEdit} />
        <ListRow
          icon="trash"
          tone="danger"
          label={t('emailSettings.remove')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <RemoveEmailSheet onClose={() => setIsSheetOpen(false)} />}
    </ScrollContent>
  );
}

function ResendButton({ email }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const mutation = useSetEmailAddress();

  function resendLink() {
    mutation.mutate(email, {
      onSuccess: () => showToast(t('emailSettings.resent')),
      onError: showErrorToast,
    });
  }

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('emailSettings.resend')}
      isLoading={mutation.isPending}
      onPress={resendLink}
    />
  );
}

function RemoveEmailSheet({ onClose }) {
  const { t } = useTranslation();
  const mutation = useDeleteEmailAddress();

  return (
    <ConfirmationSheet
      isDestructive
      title={t('emailSettings.removeTitle')}
      message={t('emailSettings.removeMessage')}
      confirmLabel={t('emailSettings.confirmRemove')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
