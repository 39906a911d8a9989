import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TITLE_FONT_SCALE } from '../../constants/theme';
import { navigateBack } from '../../utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a stacked screen. `children` are the actions at its end. */
export function ScreenHeader({ title, isModal = false, onBack = navigateBack, children }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        label={isModal ? t('actions.close') : t('actions.back')}
        onPress={onBack}
      />
      <View className="flex-1">
        {title && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-11 flex-row gap-2">{children}</View>
    </View>
  );
}
