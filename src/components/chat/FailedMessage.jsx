import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRealtime } from '../../providers/RealtimeProvider';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { MessageBubble } from './MessageBubble';

export function FailedMessage({ entry, onDiscard }) {
  const { t } = useTranslation();
  const { outbox } = useRealtime();
  const statusLabel = t('chat.deliveryStatus.failed');
  const reason = getErrorMessage(entry.error);

  return (
    <View className="flex-row items-center justify-end gap-2">
      <IconButton
        icon="trash-outline"
        variant="dangerSecondary"
        label={t('chat.actions.discard')}
        onPress={onDiscard}
      />
      <Pressable
        role="button"
        aria-label={[entry.text, statusLabel, reason].join(', ')}
        onPress={() => outbox.retryEntry(entry)}
        className="shrink items-end gap-0.5 active:opacity-70"
      >
        <View className="max-w-full flex-row">
          <MessageBubble message={entry} deliveryStatus="failed" />
        </View>
        <ErrorText message={statusLabel} />
        <AppText variant="caption" color="muted" align="end">
          {reason}
        </AppText>
      </Pressable>
    </View>
  );
}
