import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { CodeForm } from '../../components/auth/CodeForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { toPhoneE164 } from '../../utils/phoneNumbers';

export default function VerifyCodeScreen() {
  const params = useLocalSearchParams();
  const phoneE164 = toPhoneE164(String(params.phoneE164));

  if (!phoneE164) {
    return <Redirect href="/sign-in" />;
  }
  return (
    <Screen isSurface>
      <ScreenHeader onBack={() => router.dismissTo('/sign-in')} />
      <CodeForm
        phoneE164={phoneE164}
        initialStatus={params.status === 'limited' ? 'limited' : 'sent'}
        resendAfterSeconds={Number(params.resendAfterSeconds ?? 0)}
      />
    </Screen>
  );
}
