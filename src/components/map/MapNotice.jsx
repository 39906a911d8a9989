import { useTranslation } from 'react-i18next';

import { useWidenFiltersAction } from '../../hooks/feed/useWidenFiltersAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatUpdateTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errorMessages';
import { Banner } from '../ui/Banner';

/** Says why the map's pins are missing, stale or incomplete. `query` comes from usePins. */
export function MapNotice({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const widenAction = useWidenFiltersAction();

  if (!isOnline) {
    const time = formatUpdateTime(query.dataUpdatedAt);
    const message = query.data ? t('map.offline', { time }) : t('map.offlineWithoutPins');
    return <Banner icon="cloud-offline" message={message} />;
  }
  if (query.isError) {
    const retryAction = {
      label: t('actions.retry'),
      isLoading: query.isFetching,
      onPress: () => query.refetch(),
    };
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  if (query.isPending) {
    return <Banner icon="hourglass" tone="accent" message={t('map.loading')} />;
  }
  const pinCount = query.data.results.length;
  if (pinCount === 0) {
    return (
      <Banner icon="search" tone="accent" message={t('feed.empty.title')} action={widenAction} />
    );
  }
  if (query.data.isTruncated) {
    return <Banner icon="layers" tone="accent" message={t('map.truncated', { pinCount })} />;
  }
  return null;
}
