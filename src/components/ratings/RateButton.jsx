import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getDisplayName } from '../../utils/users';
import { Button } from '../ui/Button';

export function RateButton({ conversationId, ratee }) {
  const { t } = useTranslation();

  return (
    <Button
      icon="star"
      label={t('rate.invitation', { name: getDisplayName(ratee) })}
      onPress={() => router.navigate(`/conversations/${conversationId}/rate`)}
    />
  );
}
