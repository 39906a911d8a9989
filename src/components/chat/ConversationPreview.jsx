import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutboxEntries } from '../../hooks/chat/useOutboxEntries';
import { formatStatusEvent } from '../../utils/conversationLabels';
import { AppText } from '../ui/AppText';
import { UserText } from '../ui/UserText';

/** One line with the conversation's unsent message if it has one, else its last message. */
export function ConversationPreview({ conversation, isUnread }) {
  const outboxEntries = useOutboxEntries(conversation.id);

  if (outboxEntries.length > 0) {
    return <OutboxPreview entries={outboxEntries} />;
  }
  return <LastMessagePreview conversation={conversation} isUnread={isUnread} />;
}

// A message can be refused after the user has left its conversation, so a failure is shown here too.
function OutboxPreview({ entries }) {
  const { t } = useTranslation();
  const failedEntry = entries.find((entry) => entry.error);

  if (failedEntry) {
    return (
      <TextPreview
        prefix={t('inbox.failedPrefix')}
        text={failedEntry.text}
        variant="small"
        color="danger"
      />
    );
  }
  return (
    <TextPreview
      prefix={t('inbox.sendingPrefix')}
      text={entries.at(-1).text}
      variant="small"
      color="muted"
    />
  );
}

function LastMessagePreview({ conversation, isUnread }) {
  const { t } = useTranslation();
  const { otherUser, lastMessageType, lastMessagePreview } = conversation;
  const isOwn = conversation.lastMessageSenderId !== otherUser.id;
  const textProps = {
    variant: isUnread ? 'label' : 'small',
    color: isUnread ? 'foreground' : 'muted',
  };

  if (lastMessageType !== 'text') {
    return (
      <AppText {...textProps} numberOfLines={1} className="flex-1">
        {formatStatusEvent(lastMessageType, { isOwn, otherUser })}
      </AppText>
    );
  }
  return (
    <TextPreview
      prefix={isOwn && t('inbox.ownMessagePrefix')}
      text={lastMessagePreview}
      {...textProps}
    />
  );
}

// The prefix is a separate element, so that it does not set the direction of the text.
function TextPreview({ prefix, text, ...textProps }) {
  return (
    <View className="flex-1 flex-row gap-1">
      {prefix && <AppText {...textProps}>{prefix}</AppText>}
      <UserText {...textProps} align="start" numberOfLines={1} className="flex-1">
        {text}
      </UserText>
    </View>
  );
}
