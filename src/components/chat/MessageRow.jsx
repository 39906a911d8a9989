import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMessageDate, formatStatusEvent } from '../../utils/conversationLabels';
import { IconButton } from '../ui/IconButton';
import { ConversationIntro } from './ConversationIntro';
import { FailedMessage } from './FailedMessage';
import { MessageBubble } from './MessageBubble';
import { TimelineChip } from './TimelineChip';
import { TypingBubble } from './TypingBubble';

const STATUS_EVENT_STYLES = {
  offered: { icon: 'hand-left', iconColor: 'accent' },
  helper_assigned: { icon: 'checkmark-circle', iconColor: 'success' },
  other_helper_assigned: { icon: 'people' },
  reopened: { icon: 'refresh' },
  completed: { icon: 'ribbon', iconColor: 'success' },
  closed: { icon: 'lock-closed' },
};

function DateRow({ date }) {
  return <TimelineChip role="heading" label={formatMessageDate(date)} />;
}

function StatusEventRow({ message: { messageType, senderId }, otherUser }) {
  const label = formatStatusEvent(messageType, { isOwn: senderId !== otherUser.id, otherUser });
  return <TimelineChip label={label} {...STATUS_EVENT_STYLES[messageType]} />;
}

function OwnRow({ message, deliveryStatus }) {
  return (
    <View className="flex-row justify-end ps-[52px]">
      <MessageBubble message={message} deliveryStatus={deliveryStatus} />
    </View>
  );
}

function FailedRow({ message, onOpenSheet }) {
  return (
    <FailedMessage
      entry={message}
      onDiscard={() => onOpenSheet({ name: 'discardMessage', message })}
    />
  );
}

// Reporting has its own button, because a long press on the bubble selects text.
function ReceivedRow({ message, otherUser, isReportMode, onOpenSheet }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      <MessageBubble message={message} sender={otherUser} />
      <View className="w-11">
        {isReportMode && (
          <IconButton
            icon="flag"
            variant="dangerSecondary"
            label={t('chat.actions.reportMessage')}
            accessibilityHint={message.text}
            onPress={() => onOpenSheet({ name: 'reportMessage', message })}
          />
        )}
      </View>
    </View>
  );
}

const ROW_COMPONENTS = {
  intro: ConversationIntro,
  date: DateRow,
  statusEvent: StatusEventRow,
  own: OwnRow,
  failed: FailedRow,
  received: ReceivedRow,
  typing: TypingBubble,
};

/** Takes a row's fields as separate props, so that an unchanged row does not re-render. */
export const MessageRow = memo(function MessageRow({ type, ...rowProps }) {
  const RowComponent = ROW_COMPONENTS[type];

  return (
    <View className="px-4 pb-2">
      <RowComponent {...rowProps} />
    </View>
  );
});
