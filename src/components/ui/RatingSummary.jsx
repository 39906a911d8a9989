import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconLabel } from './IconLabel';

export function RatingSummary({ user, isCountShown = false }) {
  const { t } = useTranslation();

  if (user.ratingCount === 0) {
    return (
      <AppText variant="small" color="muted">
        {t('user.unrated')}
      </AppText>
    );
  }

  const average = user.ratingAverage.toFixed(1);
  return (
    <IconLabel icon="star" iconColor="star" aria-label={t('user.ratingLabel', { average })}>
      {isCountShown ? `${average} (${user.ratingCount})` : average}
    </IconLabel>
  );
}
