import { useTranslation } from 'react-i18next';

import { useLanguageSetting } from '../../providers/LanguageProvider';
import { Button } from '../ui/Button';

/** Offers the other language, under that language's own name. */
export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const { setLanguageSetting } = useLanguageSetting();
  const otherLanguage = i18n.language === 'he' ? 'en' : 'he';

  return (
    <Button
      isCompact
      variant="secondary"
      icon="language"
      label={t(`languageSetting.options.${otherLanguage}`)}
      accessibilityLanguage={otherLanguage}
      onPress={() => setLanguageSetting(otherLanguage)}
    />
  );
}
