import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';

import { PAGE_MARGIN } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';

// By default FlashList holds the first visible row in position, which hides a new top row.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/**
 * The cards of a usePaginatedQuery, with its four states, pull to refresh and paging.
 * `emptyState` is the props of EmptyState.
 */
export function PaginatedList({ query, skeleton, emptyState, offlineMessage, ...listProps }) {
  const refreshProps = usePullToRefresh(query);

  return (
    <QueryState query={query} skeleton={skeleton} offlineMessage={offlineMessage}>
      {(rows) =>
        rows.length === 0 && emptyState ? (
          <EmptyState refreshProps={refreshProps} {...emptyState} />
        ) : (
          <CardList query={query} {...refreshProps} {...listProps} />
        )
      }
    </QueryState>
  );
}

function CardList({ query, ...listProps }) {
  const listRef = useRef(null);
  const bottomInset = useBottomInset();
  useScrollToTop(listRef);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={(row) => row.id}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ItemSeparatorComponent={CardSeparator}
      ListFooterComponent={query.isFetchingNextPage ? NextPageSpinner : null}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}

function CardSeparator() {
  return <View className="h-3" />;
}

function NextPageSpinner() {
  return (
    <View className="py-4">
      <Spinner />
    </View>
  );
}
