import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Headline } from '../ui/Headline';
import { IconBadge } from '../ui/IconBadge';

/** Explains notifications before the system prompt, which iOS shows only once. */
export function PushPermissionSheet({ onAccept, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet onClose={onClose}>
      <View className="items-center">
        <IconBadge icon="notifications" size={72} />
      </View>
      <Headline title={t('pushSuggestion.title')} message={t('pushSuggestion.message')} />
      <Button label={t('pushSuggestion.accept')} onPress={onAccept} className="mt-2" />
      <Button label={t('pushSuggestion.dismiss')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
