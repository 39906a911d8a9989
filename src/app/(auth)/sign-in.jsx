import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { LegalConsent } from '../../components/auth/LegalConsent';
import { PhoneField } from '../../components/auth/PhoneField';
import { Button } from '../../components/ui/Button';
import { FormContent } from '../../components/ui/FormContent';
import { Headline } from '../../components/ui/Headline';
import { OrbitIllustration } from '../../components/ui/OrbitIllustration';
import { Screen } from '../../components/ui/Screen';
import { Wordmark } from '../../components/ui/Wordmark';
import { usePhoneForm } from '../../hooks/auth/usePhoneForm';

// The illustration takes the height that the form leaves, and is hidden when too little is left.
const FORM_HEIGHT = 472;
const MIN_ILLUSTRATION_SIZE = 96;

export default function SignInScreen() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const form = usePhoneForm();
  const freeHeight = height - insets.top - insets.bottom - FORM_HEIGHT * fontScale;
  const illustrationSize = Math.min(height * 0.3, freeHeight);

  return (
    <Screen isSurface>
      <FormContent
        hasFooterBorder={false}
        footer={
          <Button
            label={form.failure?.isRetryable ? t('actions.retry') : t('signIn.sendCode')}
            isLoading={form.isSubmitting}
            onPress={form.submitPhone}
          />
        }
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-3">
          <Wordmark />
          <LanguageSwitch />
        </View>
        <View className="grow justify-center gap-5">
          {illustrationSize >= MIN_ILLUSTRATION_SIZE && (
            <OrbitIllustration size={illustrationSize} />
          )}
          <Headline variant="display" title={t('signIn.title')} message={t('signIn.message')} />
          <PhoneField form={form} />
        </View>
        <LegalConsent />
      </FormContent>
    </Screen>
  );
}
