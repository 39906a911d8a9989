import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAlertSettings } from '../../hooks/settings/useAlertSettings';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** Summarizes the "I can help with" alerts, or invites the user to set them up. */
export function AlertsCard() {
  const { t } = useTranslation();
  const { settings } = useAlertSettings();

  function getSummary() {
    const names = settings.categories.map((category) => t(`categories.${category}`));
    return `${names.join(', ')} · ${t('distance.radius', { radiusKm: settings.radiusKm })}`;
  }

  return (
    <ListCard className="py-1">
      <ListRow
        icon="hand-left"
        tone="success"
        label={t('alertSettings.title')}
        description={settings?.isEnabled ? getSummary() : t('alertSettings.invitation')}
        onPress={() => router.navigate('/settings/alerts')}
      />
    </ListCard>
  );
}
