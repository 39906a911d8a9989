import { useTranslation } from 'react-i18next';

import { IconLabel } from './IconLabel';

export function RatingSummary({ user, isCountShown = false }) {
  const { t } = useTranslation();

  if (user.ratingCount === 0) {
    return <IconLabel icon="star-outline">{t('user.unrated')}</IconLabel>;
  }

  const average = user.ratingAverage.toFixed(1);
  return (
    <IconLabel icon="star" iconColor="star" aria-label={t('user.ratingLabel', { average })}>
      {isCountShown ? `${average} (${user.ratingCount})` : average}
    </IconLabel>
  );
}
