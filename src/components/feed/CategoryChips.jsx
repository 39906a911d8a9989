import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { Chip } from '../ui/Chip';

/** A null `value` selects "All". The chips wrap, except inside a horizontal ScrollView. */
export function CategoryChips({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('feed.filters.category')}
      className="flex-row flex-wrap gap-x-2"
    >
      <Chip
        label={t('feed.filters.allCategories')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          {...CATEGORY_STYLES[category]}
          label={t(`categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}
