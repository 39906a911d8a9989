import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useEmailAddress } from '../../hooks/settings/useEmailAddress';
import { useCapabilities } from '../../hooks/useCapabilities';
import { isolateText } from '../../utils/text';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PushNotice } from './PushNotice';
import { SectionTitle } from './SectionTitle';

export function DeliveryChannels() {
  const { t } = useTranslation();
  const { data: capabilities } = useCapabilities();
  const { email, isConfirmed } = useEmailAddress().data ?? {};

  // A stored address stays removable after the operator has turned mail off.
  const isEmailShown = Boolean(capabilities?.isEmailAvailable || email);
  const statusLabel = isConfirmed ? t('emailSettings.confirmed') : t('emailSettings.unconfirmed');

  return (
    <>
      <SectionTitle>{t('notificationSettings.channelsTitle')}</SectionTitle>
      <PushNotice />
      {isEmailShown && (
        <ListCard>
          <ListRow
            icon="mail"
            label={t('emailSettings.title')}
            value={email && statusLabel}
            description={email ? isolateText(email) : t('emailSettings.invitation')}
            onPress={() => router.navigate('/settings/email')}
          />
        </ListCard>
      )}
    </>
  );
}
