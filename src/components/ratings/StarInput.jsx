import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { STAR_VALUES } from '../../constants/ratings';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { StarIcon } from './StarIcon';

export function StarInput({ value, error, onChange }) {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label={t('rate.starsLabel')} className="flex-row">
        {STAR_VALUES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={t('rate.starCount', { count: stars })}
            aria-checked={stars === value}
            accessibilityHint={t(`rate.starDescriptions.${stars}`)}
            onPress={() => onChange(stars)}
            className="min-h-14 min-w-14 items-center justify-center active:opacity-60"
          >
            <StarIcon isFilled={stars <= value} size={46} />
          </Pressable>
        ))}
      </View>
      <AppText variant="heading" color={value > 0 ? 'foreground' : 'muted'} align="center">
        {t(`rate.starDescriptions.${value}`)}
      </AppText>
      <ErrorText message={error} />
    </View>
  );
}
