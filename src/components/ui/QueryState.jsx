import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';

/** Renders a query's loading, error and offline states, and `children(data)` once it has data. */
export function QueryState({ query, skeleton, offlineMessage, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return (
      <>
        <OfflineBanner message={offlineMessage} className="mx-4 mb-3" />
        {isOnline && query.isError && <RefreshErrorBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}

function RefreshErrorBanner({ query }) {
  const { t } = useTranslation();
  const retryQuery = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;

  return (
    <Banner
      icon="alert-circle"
      message={t('states.refreshFailed')}
      action={{
        label: t('actions.retry'),
        isLoading: query.isFetching,
        onPress: () => retryQuery(),
      }}
      className="mx-4 mb-3"
    />
  );
}
