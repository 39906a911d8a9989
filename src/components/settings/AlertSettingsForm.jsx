import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { toggleAlertCategory, toggleAlerts } from '../../utils/alertSettings';
import { RadiusSelector } from '../feed/RadiusSelector';
import { CategoryTile } from '../posts/CategoryTile';
import { ListCard } from '../ui/ListCard';
import { SwitchRow } from '../ui/SwitchRow';
import { SectionTitle } from './SectionTitle';

export function AlertSettingsForm({ settings, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <ListCard className="py-1">
        <SwitchRow
          icon="hand-left"
          tone="success"
          label={t('alertSettings.switchLabel')}
          description={t('alertSettings.limits')}
          isEnabled={settings.isEnabled}
          onToggle={() => onChange(toggleAlerts(settings))}
        />
      </ListCard>
      <SectionTitle>{t('alertSettings.categoriesTitle')}</SectionTitle>
      <View className="flex-row flex-wrap gap-2">
        {CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            role="checkbox"

            category={category}
            isSelected={settings.categories.includes(category)}
            onPress={() => onChange(toggleAlertCategory(settings, category))}
          />
        ))}
      </View>
      <SectionTitle>{t('alertSettings.radiusTitle')}</SectionTitle>
      <RadiusSelector
        value={settings.radiusKm}
        onChange={(radiusKm) => onChange({ ...settings, radiusKm })}
      />
    </>
  );
}
