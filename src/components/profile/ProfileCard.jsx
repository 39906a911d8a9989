import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfilePhoto } from '../../hooks/account/useProfilePhoto';
import { useSession } from '../../providers/SessionProvider';
import { Card } from '../ui/Card';
import { IconLabel } from '../ui/IconLabel';
import { UserText } from '../ui/UserText';
import { PhotoButton } from './PhotoButton';
import { PhotoStatus } from './PhotoStatus';

// At title size, a longer name takes four lines beside the photo on a small screen.
const MAX_TITLE_NAME_LENGTH = 24;

export function ProfileCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  const photo = useProfilePhoto();
  const nameVariant = user.displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <PhotoButton user={user} photo={photo} />
        <View className="flex-1 gap-0.5">
          <UserText variant={nameVariant} weight="bold" align="start">
            {user.displayName}
          </UserText>
          <IconLabel icon="location">{user.neighborhoodLabel || t('distance.nearby')}</IconLabel>
          <IconLabel icon="star" iconColor="star">
            {user.ratingCount === 0
              ? t('user.unrated')
              : t('profile.ratingSummary', {
                  average: user.ratingAverage.toFixed(1),
                  count: user.ratingCount,
                })}
          </IconLabel>
          <IconLabel icon="shield-checkmark" iconColor="accent">
            {t('user.verified')}
          </IconLabel>
        </View>
      </View>
      <PhotoStatus photo={photo} />
    </Card>
  );
}
