import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

/** The progress or failure of a photo change. `photo` is the result of useProfilePhoto. */
export function PhotoStatus({ photo }) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();

  if (photo.uploadFraction !== null) {
    return <UploadProgress percent={Math.round(photo.uploadFraction * 100)} />;
  }
  if (photo.isAccessDenied) {
    const action = { label: t('actions.openSettings'), onPress: openAppSettings };
    return <Banner icon="images" message={t('photo.denied')} action={action} />;
  }
  if (photo.isUnreadable) {
    return <Banner icon="alert-circle" tone="danger" message={t('photo.unreadable')} />;
  }
  if (photo.uploadError) {
    const message = getErrorMessage(photo.uploadError);
    const action = { label: t('actions.retry'), onPress: photo.retryUpload };
    return <Banner icon="alert-circle" tone="danger" message={message} action={action} />;
  }
  return null;
}

function UploadProgress({ percent }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-3">
        <AppText variant="small" color="muted" className="shrink">
          {t('photo.uploading')}
        </AppText>
        <AppText variant="label" color="accent" direction="ltr">{`${percent}%`}</AppText>
      </View>
      <View className="h-1.5 rounded-full bg-accent-soft">
        <View className="h-1.5 rounded-full bg-accent-solid" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
