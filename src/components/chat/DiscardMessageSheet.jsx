import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRealtime } from '../../providers/RealtimeProvider';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function DiscardMessageSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { outbox } = useRealtime();
  const mutation = useMutation({ mutationFn: outbox.discardEntry, onSuccess: onClose });

  return (
    <ConfirmationSheet
      isDestructive
      title={t('chat.discardTitle')}
      message={t('chat.discardMessage')}
      confirmLabel={t('chat.actions.confirmDiscard')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(entry)}
      onClose={onClose}
    />
  );
}
