import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { Chip } from '../ui/Chip';

/** A null `value` selects "All". */
export function CategoryChips({ categories = CATEGORIES, value, onChange }) {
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
      {categories.map((category) => (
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

function getCategoriesStartingWith(category) {
  return category ? [category, ...CATEGORIES.filter((other) => other !== category)] : CATEGORIES;
}

/** One scrolling row. The category that is selected on mount comes first, where it is in view. */
export function CategoryChipRow({ value, onChange }) {
  const [categories] = useState(() => getCategoriesStartingWith(value));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4"
    >
      <CategoryChips categories={categories} value={value} onChange={onChange} />
    </ScrollView>
  );
}
