import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useSession } from '../providers/SessionProvider';
import { getStartPath } from '../utils/onboarding';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const startPath = getStartPath(useSession());

  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
      >
        <Button label={t('actions.continue')} onPress={() => router.dismissTo(startPath)} />
      </EmptyState>
    </Screen>
  );
}
