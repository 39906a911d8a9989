import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayName } from '../../utils/users';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { UserText } from '../ui/UserText';

export function BlockedUserCard({ user, onUnblock }) {
  const { t } = useTranslation();
  const name = getDisplayName(user);
  const actionLabel = t('blocking.unblock.action');

  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-3">
      {/* With `shrink`, Yoga would give this view a basis of 0, and the button would never wrap. */}
      <View className="max-w-full grow flex-row items-center gap-3">
        <Avatar user={user} />
        <UserText weight="medium" align="start" className="shrink">
          {name}
        </UserText>
      </View>
      <Button
        isCompact
        variant="secondary"
        label={actionLabel}
        aria-label={`${actionLabel}, ${name}`}
        onPress={onUnblock}
      />
    </Card>
  );
}
