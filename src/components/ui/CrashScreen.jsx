import { useTranslation } from 'react-i18next';

import { useCrashRecovery } from '../../hooks/useCrashRecovery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** The router's error boundary. */
export function CrashScreen() {
  const { t } = useTranslation();
  const recoverFromCrash = useCrashRecovery();

  return (
    <Screen>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
      >
        <Button label={t('actions.continue')} onPress={recoverFromCrash} />
      </EmptyState>
    </Screen>
  );
}
