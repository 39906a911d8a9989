import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { canUnassignHelper, canViewPost } from '../../utils/conversationRules';
import { ActionSheet } from '../ui/ActionSheet';

export function ChatMenu({ conversation, history, onOpenSheet, onStartReportMode, onClose }) {
  const { t } = useTranslation();
  const { otherUser, post, isBlockedByMe } = conversation;
  const hasReceivedText = history.some(
    (message) => message.messageType === 'text' && message.senderId === otherUser.id,
  );

  const actions = [
    !otherUser.isDeleted && {
      icon: 'person',
      label: t('chat.actions.viewProfile'),
      onPress: () => router.navigate(`/users/${otherUser.id}`),
    },
    canViewPost(conversation) && {
      icon: 'document-text',
      label: t('chat.actions.viewPost'),
      onPress: () => router.navigate(`/posts/${post.id}`),
    },
    canUnassignHelper(conversation) && {
      icon: 'person-remove',
      label: t('chat.actions.unassignHelper'),
      onPress: () => onOpenSheet({ name: 'unassignHelper' }),
    },
    hasReceivedText && {
      icon: 'chatbox-ellipses',
      tone: 'warning',
      label: t('chat.actions.startReportMode'),
      onPress: onStartReportMode,
    },
    {
      icon: 'flag',
      tone: 'warning',
      label: t('chat.actions.reportUser'),
      onPress: () => onOpenSheet({ name: 'reportUser' }),
    },
    !otherUser.isDeleted && {
      icon: 'ban',
      tone: isBlockedByMe ? 'neutral' : 'danger',
      label: isBlockedByMe ? t('chat.actions.unblock') : t('chat.actions.block'),
      onPress: () => onOpenSheet({ name: 'block' }),
    },
  ];

  return <ActionSheet actions={actions.filter(Boolean)} onClose={onClose} />;
}
