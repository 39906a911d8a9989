import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenLegalPage } from '../../hooks/account/useOpenLegalPage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

const CONSENT_PAGE_NAMES = ['terms', 'privacy'];

export function LegalConsent() {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View className="-mb-4">
      <AppText variant="small" color="muted" align="center">
        {t('signIn.consent')}
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        {CONSENT_PAGE_NAMES.map((pageName) => (
          <Button
            key={pageName}
            isCompact
            role="link"
            variant="text"
            label={t(`legal.pages.${pageName}`)}
            onPress={() => openLegalPage(pageName)}
          />
        ))}
      </View>
    </View>
  );
}
