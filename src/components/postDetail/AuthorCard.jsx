import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayName } from '../../utils/users';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconLabel } from '../ui/IconLabel';
import { RatingSummary } from '../ui/RatingSummary';
import { UserText } from '../ui/UserText';

export function AuthorCard({ author }) {
  const { t } = useTranslation();

  return (
    <Card
      accessibilityHint={t('postDetail.openProfile')}
      onPress={() => router.navigate(`/users/${author.id}`)}
      className="flex-row items-center gap-3"
    >
      <Avatar user={author} size={52} />
      <View className="flex-1">
        <UserText weight="medium" align="start">
          {getDisplayName(author)}
        </UserText>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <RatingSummary user={author} isCountShown />
          {author.isVerified && (
            <IconLabel icon="shield-checkmark" iconColor="accent">
              {t('user.verified')}
            </IconLabel>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
