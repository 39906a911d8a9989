import { useTranslation } from 'react-i18next';

import { AlertsCard } from '../../../components/profile/AlertsCard';
import { DeliveryChannels } from '../../../components/settings/DeliveryChannels';
import { NotificationSwitch } from '../../../components/settings/NotificationSwitch';
import { SectionTitle } from '../../../components/settings/SectionTitle';
import { ListCard } from '../../../components/ui/ListCard';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollContent } from '../../../components/ui/ScrollContent';

export default function NotificationsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('notificationSettings.title')} />
      <ScrollContent>
        <OfflineBanner message={t('profile.offline')} />
        <SectionTitle>{t('notificationSettings.topicsTitle')}</SectionTitle>
        <ListCard>
          <NotificationSwitch settingName="offersEnabled" icon="people" />
          <NotificationSwitch settingName="messagesEnabled" icon="chatbubbles" />
          <NotificationSwitch settingName="statusChangesEnabled" icon="checkmark-circle" />
        </ListCard>
        <AlertsCard />
        <DeliveryChannels />
      </ScrollContent>
    </Screen>
  );
}
