import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Change it when a persisted response changes shape; the cache is then refetched.
const CACHE_FORMAT_VERSION = '1';
export const MAX_PERSISTED_QUERY_COUNT = 80;
// Android cannot read an AsyncStorage value over 2 MB, and a character takes up to 3 bytes.
export const MAX_PERSISTED_CHARACTER_COUNT = 600_000;
const MAX_PERSISTED_PAGE_COUNT = 2;

/**
 * Returns the `meta` of a query that stays readable offline.
 * `trimData` reduces the query's data to the part that is stored.
 */
export function createPersistedMeta(trimData) {
  return { isPersisted: true, trimData };
}

export function trimPages({ pages, pageParams }) {
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function toStoredQuery(query) {
  const data = query.meta.trimData?.(query.state.data) ?? query.state.data;
  // A failed refresh must not come back as an error, and restored data is always refetched.
  const state = { ...query.state, data, status: 'success', error: null, isInvalidated: true };
  return { ...query, state };
}

/** Keeps the most recently updated queries that fit in the count and size limits. */
export function selectStoredQueries(queries) {
  const candidates = queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);

  const storedQueries = [];
  let characterCount = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_PERSISTED_CHARACTER_COUNT) {
      storedQueries.push(query);
      characterCount += queryLength;
    }
  }
  return storedQueries;
}

export function createPersistOptions(queryClient, userStore) {
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    storage: {
      getItem: userStore.getValue,
      setItem: userStore.setValue,
      removeItem: (name) => userStore.setValue(name, null),
    },
    // userStore does the JSON encoding.
    serialize: (client) => ({
      ...client,
      clientState: { mutations: [], queries: selectStoredQueries(client.clientState.queries) },
    }),
    deserialize: (client) => client,
  });

  return {
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
  };
}
