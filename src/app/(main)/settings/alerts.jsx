import { useTranslation } from 'react-i18next';

import { AlertSettingsForm } from '../../../components/settings/AlertSettingsForm';
import { DeliveryChannels } from '../../../components/settings/DeliveryChannels';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { RowsSkeleton } from '../../../components/ui/Skeleton';
import { useAlertSettings } from '../../../hooks/settings/useAlertSettings';

export default function AlertsScreen() {
  const { t } = useTranslation();
  const { query, settings, saveSettings } = useAlertSettings();

  return (
    <Screen>
      <ScreenHeader title={t('alertSettings.title')} />
      <QueryState
        query={query}
        skeleton={<RowsSkeleton count={3} />}
        offlineMessage={t('profile.offline')}
      >
        {() => (
          <ScrollContent>
            <AlertSettingsForm settings={settings} onChange={saveSettings} />
            <DeliveryChannels />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
