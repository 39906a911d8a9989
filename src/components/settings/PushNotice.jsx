import { useTranslation } from 'react-i18next';

import { usePushAvailability } from '../../hooks/settings/usePushAvailability';
import { usePush } from '../../providers/PushProvider';
import { useServices } from '../../providers/ServicesProvider';
import { Banner } from '../ui/Banner';

const BANNER_STYLES = {
  granted: { icon: 'checkmark-circle', tone: 'success' },
  undetermined: { icon: 'notifications', tone: 'accent' },
  denied: { icon: 'notifications-off', tone: 'warning' },
  unavailable: { icon: 'notifications-off', tone: 'neutral' },
  unsupported: { icon: 'notifications-off', tone: 'neutral' },
};

/** States whether push reaches this phone, and offers the fix when the user has one. */
export function PushNotice() {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const { requestPermission } = usePush();
  const availability = usePushAvailability();

  if (availability === null) {
    return null;
  }

  const actions = {
    undetermined: { label: t('notificationSettings.allow'), onPress: requestPermission },
    denied: { label: t('actions.openSettings'), onPress: openAppSettings },
  };
  return (
    <Banner
      {...BANNER_STYLES[availability]}
      message={t(`notificationSettings.push.${availability}`)}
      action={actions[availability]}
    />
  );
}
