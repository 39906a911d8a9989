import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../utils/dates';
import { getDisplayName } from '../../utils/users';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Tag } from '../ui/Tag';
import { UserText } from '../ui/UserText';
import { UserStatistics } from './UserStatistics';

/** Everything above the rating cards. `user` is a UserProfile. */
export function UserOverview({ user, isCurrentUser }) {
  const { t } = useTranslation();

  return (
    <View className="gap-3 pb-3">
      {isCurrentUser && <Banner icon="eye" tone="accent" message={t('userProfile.ownNotice')} />}
      {user.isBlockedByMe && <Banner icon="ban" message={t('userProfile.blockedNotice')} />}
      <IdentityCard user={user} />
      {user.ratingCount > 0 && (
        <AppText role="heading" variant="heading" className="mt-2">
          {t('userProfile.ratingsTitle')}
        </AppText>
      )}
      {user.ratingCount === 0 && !user.isDeleted && (
        <Card>
          <InfoRow
            icon="star"
            tone="warning"
            title={t('userProfile.noRatingsTitle')}
            description={t('userProfile.noRatingsMessage')}
          />
        </Card>
      )}
    </View>
  );
}

function IdentityCard({ user }) {
  const { t } = useTranslation();
  const subtitle = user.isDeleted
    ? t('errors.recipient_deleted')
    : t('userProfile.memberSince', { date: formatDate(user.createdAt, 'monthYear') });

  return (
    <Card className="items-center gap-3 pt-6">
      <Avatar user={user} size={104} />
      <View className="self-stretch">
        <UserText role="heading" variant="title" align="center">
          {getDisplayName(user)}
        </UserText>
        <AppText variant="small" color="muted" align="center">
          {subtitle}
        </AppText>
      </View>
      {user.isVerified && <Tag icon="shield-checkmark" tone="accent" label={t('user.verified')} />}
      {!user.isDeleted && <UserStatistics user={user} />}
    </Card>
  );
}
