import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePushAvailability } from '../../hooks/settings/usePushAvailability';
import { useSession } from '../../providers/SessionProvider';
import { ListRow } from '../ui/ListRow';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { user } = useSession();
  const pushAvailability = usePushAvailability();
  const isPushEnabled =
    pushAvailability === 'granted' && Object.values(user.notificationSettings).includes(true);

  return (
    <ListRow
      icon="notifications"
      label={t('notificationSettings.title')}
      value={isPushEnabled ? t('notificationSettings.on') : t('notificationSettings.off')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
