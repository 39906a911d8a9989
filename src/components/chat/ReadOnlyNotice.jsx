import { useTranslation } from 'react-i18next';

import { getReadOnlyReason } from '../../utils/conversationRules';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

/** Replaces the composer in a conversation that accepts no messages. */
export function ReadOnlyNotice({ conversation, onUnblock }) {
  const { t } = useTranslation();
  const reason = getReadOnlyReason(conversation);

  return (
    <Footer>
      <Banner icon="lock-closed" tone="neutral" message={t(`chat.readOnly.${reason}`)} />
      {reason === 'blocked' && (
        <Button
          isCompact
          variant="secondary"
          label={t('chat.actions.unblock')}
          onPress={onUnblock}
        />
      )}
    </Footer>
  );
}
