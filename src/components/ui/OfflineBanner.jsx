import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders only while offline. */
export function OfflineBanner({ message, className }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Banner
      icon="cloud-offline"
      message={message ?? t('states.offlineBanner')}
      className={className}
    />
  );
}
