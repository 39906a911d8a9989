import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function ScrollToEndButton({ unseenCount, onPress }) {
  const { t } = useTranslation();

  return (
    <View className="absolute bottom-3 end-4 rounded-full" style={SHADOWS.floating}>
      {unseenCount > 0 ? (
        <Button
          isCompact
          icon="arrow-down"
          label={t('chat.newMessageCount', { count: unseenCount })}
          onPress={onPress}
        />
      ) : (
        <IconButton icon="arrow-down" label={t('chat.actions.scrollToLatest')} onPress={onPress} />
      )}
    </View>
  );
}
