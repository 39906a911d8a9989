import { View } from 'react-native';

import { formatRelativeTime } from '../../utils/dates';
import { getDisplayName } from '../../utils/users';
import { StarRow } from '../ratings/StarRow';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { UserText } from '../ui/UserText';

export function RatingCard({ rating }) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar user={rating.rater} size={40} />
        <View className="flex-1 gap-0.5">
          <UserText weight="medium" align="start">
            {getDisplayName(rating.rater)}
          </UserText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <StarRow stars={rating.stars} />
            <AppText variant="caption" color="muted">
              {formatRelativeTime(rating.createdAt)}
            </AppText>
          </View>
        </View>
      </View>
      {Boolean(rating.comment) && <UserText>{rating.comment}</UserText>}
    </Card>
  );
}
