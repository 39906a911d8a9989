import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function UserStatistics({ user }) {
  const { t } = useTranslation();

  return (
    <View className="mt-1 flex-row gap-2 self-stretch border-t border-border pt-4">
      <Statistic
        icon="star"
        iconColor="star"
        value={user.ratingAverage?.toFixed(1) ?? t('user.unrated')}
        label={t('userProfile.ratingCount', { count: user.ratingCount })}
      />
      <View className="w-px bg-border" />
      <Statistic
        icon="hand-left"
        iconColor="success"
        value={user.helpedCount}
        label={t('userProfile.helpedLabel', { count: user.helpedCount })}
      />
    </View>
  );
}

function Statistic({ icon, iconColor, value, label }) {
  return (
    <View accessible className="flex-1 items-center">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} color={iconColor} />
        <AppText variant="title">{value}</AppText>
      </View>
      <AppText variant="small" color="muted" align="center">
        {label}
      </AppText>
    </View>
  );
}
