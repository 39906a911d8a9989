import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactsCard } from '../../../components/settings/FactsCard';
import { LegalPageRow } from '../../../components/settings/LegalPageRow';
import { AppText } from '../../../components/ui/AppText';
import { ListCard } from '../../../components/ui/ListCard';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Wordmark } from '../../../components/ui/Wordmark';

const PRIVACY_FACTS = [
  { name: 'phone', icon: 'lock-closed', tone: 'success' },
  { name: 'address', icon: 'eye-off', tone: 'violet' },
  { name: 'payment', icon: 'heart', tone: 'pink' },
];

export default function SafetyScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('legal.title')} />
      <ScrollContent>
        <FactsCard facts={PRIVACY_FACTS} keyPrefix="legal.facts" />
        <ListCard>
          <LegalPageRow pageName="safety" icon="shield-checkmark" />
          <LegalPageRow pageName="privacy" icon="finger-print" />
          <LegalPageRow pageName="terms" icon="document-text" />
          <LegalPageRow pageName="account-deletion" icon="person-remove" />
        </ListCard>
        <View className="mt-auto pt-4">
          <Wordmark align="center" />
          <AppText variant="small" color="muted" align="center">
            {t('legal.version', { version: Constants.expoConfig.version })}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}
