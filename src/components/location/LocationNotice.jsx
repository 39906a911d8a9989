import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { Banner } from '../ui/Banner';

/** Explains the `status` of a position without a point. Renders nothing for any other. */
export function LocationNotice({ status, className }) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="navigate-circle"
      // A dismissed prompt leaves the status 'undetermined'.
      message={t([`location.notices.${status}`, 'location.notices.denied'])}
      action={
        status === 'blocked' && { label: t('actions.openSettings'), onPress: openAppSettings }
      }
      className={className}
    />
  );
}
