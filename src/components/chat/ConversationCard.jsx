import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePresence } from '../../hooks/chat/usePresence';
import { formatInboxTime, getPostAppearance } from '../../utils/conversationLabels';
import { getDisplayName } from '../../utils/users';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { RatingSummary } from '../ui/RatingSummary';
import { Tag } from '../ui/Tag';
import { UserText } from '../ui/UserText';
import { ConversationPreview } from './ConversationPreview';

/** Without `isPostShown`, the other user's rating replaces the post's title. */
export function ConversationCard({ conversation, isPostShown = false }) {
  const { t } = useTranslation();
  const { otherUser, unreadCount } = conversation;
  const presence = usePresence(conversation);
  const isUnread = unreadCount > 0;

  return (
    <Card
      onPress={() => router.navigate(`/conversations/${conversation.id}`)}
      className="flex-row items-center gap-3"
    >
      <Avatar user={otherUser} size={52} isOnline={presence === 'online'} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <UserText weight="medium" align="start" numberOfLines={1} className="flex-1">
            {getDisplayName(otherUser)}
          </UserText>
          <AppText variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {formatInboxTime(conversation.lastMessageAt)}
          </AppText>
        </View>
        {isPostShown ? (
          <PostTitle post={conversation.post} />
        ) : (
          <HelperSummary conversation={conversation} />
        )}
        <View className="flex-row items-center gap-2">
          <ConversationPreview conversation={conversation} isUnread={isUnread} />
          <CountBadge count={unreadCount} label={t('inbox.unreadCount', { count: unreadCount })} />
        </View>
      </View>
    </Card>
  );
}

function PostTitle({ post }) {
  const { title, icon, tone } = getPostAppearance(post);

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={14} color={tone} />
      <UserText variant="small" color={tone} align="start" numberOfLines={1} className="flex-1">
        {title}
      </UserText>
    </View>
  );
}

function HelperSummary({ conversation }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <RatingSummary user={conversation.otherUser} isCountShown />
      {conversation.isAssignedHelper && (
        <Tag icon="checkmark-circle" tone="success" label={t('inbox.assignedHelper')} />
      )}
    </View>
  );
}
