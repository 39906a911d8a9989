import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function ConversationNotFound() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="chatbubbles"
      tone="neutral"
      title={t('chat.notFoundTitle')}
      message={t('chat.notFoundMessage')}
    >
      <Button label={t('chat.openInbox')} onPress={() => router.dismissTo('/inbox')} />
    </EmptyState>
  );
}
