import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STAR_VALUES } from '../../constants/ratings';
import { StarIcon } from './StarIcon';

export function StarRow({ stars, size = 15 }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('rate.starCount', { count: stars })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((value) => (
        <StarIcon key={value} isFilled={value <= stars} size={size} />
      ))}
    </View>
  );
}
