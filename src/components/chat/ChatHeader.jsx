import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { usePresence } from '../../hooks/chat/usePresence';
import { navigateBack } from '../../utils/navigation';
import { getDisplayName } from '../../utils/users';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { UserText } from '../ui/UserText';

export function ChatHeader({ conversation, isTyping, onOpenMenu }) {
  const { t } = useTranslation();
  const { otherUser } = conversation;
  const presence = usePresence(conversation);
  const activity = isTyping ? 'typing' : presence;

  return (
    <View className="flex-row items-center gap-2.5 border-b border-border px-4 py-2.5">
      <IconButton icon="arrow-back" label={t('actions.back')} onPress={navigateBack} />
      <Pressable
        role="button"
        accessibilityHint={t('chat.actions.viewProfile')}
        disabled={otherUser.isDeleted}
        onPress={() => router.navigate(`/users/${otherUser.id}`)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
      >
        <Avatar user={otherUser} isOnline={isTyping || presence === 'online'} />
        <View className="flex-1">
          <UserText weight="medium" align="start" numberOfLines={1}>
            {getDisplayName(otherUser)}
          </UserText>
          {activity && (
            <AppText variant="caption" color={isTyping ? 'accent' : 'muted'}>
              {t(`chat.presence.${activity}`)}
            </AppText>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="neutral"
        label={t('chat.actions.openMenu')}
        onPress={onOpenMenu}
      />
    </View>
  );
}
