import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AppText } from './AppText';

export function Wordmark({ align }) {
  const { t } = useTranslation();

  return (
    <AppText
      testID="wordmark"
      role="heading"
      variant="title"
      color="accent"
      align={align}
      maxFontSizeMultiplier={1}
    >
      {t('app.nameStart')} <Text className="font-heebo">{t('app.nameEnd')}</Text>
    </AppText>
  );
}
