import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFeedFilters } from '../../hooks/feed/useFeedFilters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { CategoryChipRow, CategoryChips } from './CategoryChips';
import { RadiusSelector } from './RadiusSelector';

/** The compact layout puts the filters in a sheet, and `compactAccessory` beside its button. */
export function FeedFilters({ compactAccessory }) {
  const { radiusKm, setRadiusKm, category, setCategory } = useFeedFilters();
  const isCompact = useIsCompactLayout();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="gap-1.5 pb-2.5">
      {isCompact ? (
        <View className="flex-row items-center gap-2 px-4">
          <FiltersButton onPress={() => setIsSheetOpen(true)} />
          {compactAccessory}
        </View>
      ) : (
        <>
          <View className="px-4">
            <RadiusSelector value={radiusKm} onChange={setRadiusKm} />
          </View>
          {/* Remounts on focus, because the other tab may have changed the category. */}
          <CategoryChipRow key={isFocused} value={category} onChange={setCategory} />
        </>
      )}
      {isSheetOpen && <FiltersSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function FiltersButton({ onPress }) {
  const { t } = useTranslation();
  const { radiusKm, category } = useFeedFilters();
  const categoryLabel = category ? t(`categories.${category}`) : t('feed.filters.allCategories');
  const summary = `${t('distance.radius', { radiusKm })} · ${categoryLabel}`;

  return (
    <Pressable
      role="button"
      aria-label={t('feed.filters.buttonLabel', { summary })}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-2 rounded-full border border-border bg-surface px-4 active:bg-surface-muted"
    >
      <Icon name="options" size={18} color="accent" />
      <AppText variant="label" numberOfLines={1} className="flex-1">
        {summary}
      </AppText>
      <Icon name="chevron-down" size={16} color="muted" />
    </Pressable>
  );
}

function FiltersSheet({ onClose }) {
  const { t } = useTranslation();
  const { radiusKm, setRadiusKm, category, setCategory } = useFeedFilters();

  return (
    <BottomSheet title={t('feed.filters.title')} onClose={onClose}>
      <View className="gap-1.5">
        <AppText variant="label">{t('feed.filters.radius')}</AppText>
        <RadiusSelector value={radiusKm} onChange={setRadiusKm} />
      </View>
      <View className="gap-1">
        <AppText variant="label">{t('feed.filters.category')}</AppText>
        <CategoryChips value={category} onChange={setCategory} />
      </View>
      <Button label={t('feed.filters.confirm')} onPress={onClose} />
    </BottomSheet>
  );
}
