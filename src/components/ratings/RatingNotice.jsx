import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../utils/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Explains why there is no rating form. `reason` is 'alreadyRated' or 'notRatable'. */
export function RatingNotice({ reason, icon, tone }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`rate.${reason}.title`)}
      message={t(`rate.${reason}.message`)}
    >
      <Button label={t('actions.continue')} onPress={navigateBack} />
    </EmptyState>
  );
}
