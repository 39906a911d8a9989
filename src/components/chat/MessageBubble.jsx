import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeReceivedMessage } from '../../utils/conversationLabels';
import { formatDate } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { UserText } from '../ui/UserText';
import { BubbleFrame } from './BubbleFrame';

const DELIVERY_STATUS_ICONS = {
  sending: 'time-outline',
  failed: 'alert-circle-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
};

/** Takes `deliveryStatus` for the current user's message, and `sender` for a received one. */
export function MessageBubble({ message, deliveryStatus, sender }) {
  const { t } = useTranslation();
  const isOwn = !sender;
  const time = formatDate(message.createdAt, 'time');
  const statusLabel = isOwn && t(`chat.deliveryStatus.${deliveryStatus}`);
  const labelParts = isOwn
    ? [t('chat.ownMessage', { text: message.text }), time, statusLabel]
    : [describeReceivedMessage(message, sender), time];

  return (
    <BubbleFrame isOwn={isOwn} label={labelParts.join(', ')}>
      <UserText selectable color={isOwn ? 'white' : 'foreground'}>
        {message.text}
      </UserText>
      <View className="flex-row items-center justify-end gap-1">
        <AppText variant="caption" color={isOwn ? 'white' : 'muted'}>
          {deliveryStatus === 'sending' ? statusLabel : time}
        </AppText>
        {isOwn && <Icon name={DELIVERY_STATUS_ICONS[deliveryStatus]} size={16} color="white" />}
      </View>
    </BubbleFrame>
  );
}
