import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';

/** Marks the start of a conversation. */
export function ConversationIntro() {
  const { t } = useTranslation();

  return (
    <View accessible className="items-center px-6 pb-4">
      <IconBadge icon="chatbubbles" size={56} />
      <AppText weight="medium" align="center" className="mt-2">
        {t('chat.introTitle')}
      </AppText>
      <AppText variant="small" color="muted" align="center">
        {t('chat.introMessage')}
      </AppText>
    </View>
  );
}
