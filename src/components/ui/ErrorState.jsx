import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState icon="alert-circle" tone="danger" title={t('states.errorTitle')} message={message}>
      <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
