import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useComposer } from '../../hooks/chat/useComposer';
import { getOwnRole } from '../../utils/conversationRules';
import { AppTextInput } from '../ui/AppTextInput';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { SuggestedReplies } from './SuggestedReplies';

const MAX_VISIBLE_LINE_COUNT = 4;
const LINE_HEIGHT = 24;
const VERTICAL_PADDING = 10;

export function Composer({ conversation, hasSuggestedReplies, onSend }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { draft, error, canSend, changeDraft, sendDraft } = useComposer(conversation.id);
  const maxInputHeight = MAX_VISIBLE_LINE_COUNT * LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING;

  function handleSend() {
    sendDraft();
    onSend();
  }

  return (
    <View
      className="gap-2.5 border-t border-border pt-2.5"
      style={{ paddingBottom: insets.bottom + VERTICAL_PADDING }}
    >
      {hasSuggestedReplies && !draft && (
        <SuggestedReplies ownRole={getOwnRole(conversation)} onSelect={changeDraft} />
      )}
      <View className="gap-2 px-4">
        <View className="flex-row items-end gap-2">
          <View testID="composer-field" className="flex-1" style={{ maxHeight: maxInputHeight }}>
            <AppTextInput
              multiline
              aria-label={t('chat.composer.placeholder')}
              placeholder={t('chat.composer.placeholder')}
              value={draft}
              onChangeText={changeDraft}
              className="min-h-11 shrink rounded-[22px] bg-surface-muted px-4 py-2.5"
            />
          </View>
          <IconButton
            icon="send"
            variant="primary"
            label={t('chat.composer.send')}
            isDisabled={!canSend}
            onPress={handleSend}
          />
        </View>
        <ErrorText message={error} />
      </View>
    </View>
  );
}
