import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { CategoryTile } from '../posts/CategoryTile';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';

export function CategoryPicker({ value, error, onChange }) {
  const { t } = useTranslation();
  const label = t('postEditor.categoryLabel');

  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            role="radio"
            category={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
