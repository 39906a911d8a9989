import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../ui/Button';

const REPLY_NAMES = ['greeting', 'schedule', 'details'];

/** `ownRole` is 'requester' or 'helper'. */
export function SuggestedReplies({ ownRole, onSelect }) {
  const { t } = useTranslation();
  const replies = REPLY_NAMES.map((name) => t(`chat.suggestedReplies.${ownRole}.${name}`));

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {replies.map((reply) => (
          <Button
            key={reply}
            isCompact
            variant="secondary"
            label={reply}
            onPress={() => onSelect(reply)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
