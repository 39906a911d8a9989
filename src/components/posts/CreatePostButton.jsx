import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';

export function CreatePostButton({ isCompact = false }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Button
      icon="add"
      label={t('post.create')}
      accessibilityHint={isOnline ? t('postEditor.newTitle') : t('states.offlineTitle')}
      isCompact={isCompact}
      isDisabled={!isOnline}
      onPress={() => router.navigate('/posts/new')}
    />
  );
}
