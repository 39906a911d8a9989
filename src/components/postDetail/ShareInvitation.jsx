import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSharePost } from '../../hooks/posts/useSharePost';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';

export function ShareInvitation({ post }) {
  const { t } = useTranslation();
  const sharePost = useSharePost(post);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="megaphone" tone="success" size={52} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {t('postDetail.shareInvitation.title')}
          </AppText>
          <AppText variant="small" color="muted">
            {t('postDetail.shareInvitation.message')}
          </AppText>
        </View>
      </View>
      <Button
        icon="share-outline"
        label={t('postDetail.shareInvitation.action')}
        onPress={sharePost}
      />
    </Card>
  );
}
