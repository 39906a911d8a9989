import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { IconLabel } from '../ui/IconLabel';
import { Spinner } from '../ui/Spinner';

/** A titled part of the page with its own query. Renders `children(data)` once it has data. */
export function OfferSection({ title, query, children }) {
  return (
    <View className="gap-3 py-1">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {query.data ? children(query.data) : <Placeholder query={query} />}
    </View>
  );
}

function Placeholder({ query }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return <IconLabel icon="cloud-offline">{t('states.offlineMessage')}</IconLabel>;
  }
  if (query.isError) {
    const action = { label: t('actions.retry'), onPress: () => query.refetch() };
    return <Banner icon="alert-circle" message={getErrorMessage(query.error)} action={action} />;
  }
  return <Spinner />;
}
