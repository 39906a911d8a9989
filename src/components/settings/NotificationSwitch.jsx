import { useTranslation } from 'react-i18next';

import { useNotificationSetting } from '../../hooks/settings/useNotificationSetting';
import { SwitchRow } from '../ui/SwitchRow';

/** `settingName` is a key of the user's `notificationSettings`. */
export function NotificationSwitch({ settingName, icon }) {
  const { t } = useTranslation();
  const { isEnabled, toggleSetting } = useNotificationSetting(settingName);

  return (
    <SwitchRow
      icon={icon}
      label={t(`notificationSettings.${settingName}.label`)}
      description={t(`notificationSettings.${settingName}.description`)}
      isEnabled={isEnabled}
      onToggle={toggleSetting}
    />
  );
}
