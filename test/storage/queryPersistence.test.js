import {
  createPersistedMeta,
  MAX_PERSISTED_CHARACTER_COUNT,
  MAX_PERSISTED_QUERY_COUNT,
  selectStoredQueries,
  trimPages,
} from '../../src/storage/queryPersistence';

function buildQuery(state, trimData) {
  return {
    meta: createPersistedMeta(trimData),
    state: { data: 'row', dataUpdatedAt: 0, ...state },
  };
}

test('drops the oldest query beyond the count limit', () => {
  const queries = Array.from({ length: MAX_PERSISTED_QUERY_COUNT + 1 }, (_, index) =>
    buildQuery({ dataUpdatedAt: index }),
  );

  const updateTimes = selectStoredQueries(queries).map(({ state }) => state.dataUpdatedAt);

  expect(updateTimes).toHaveLength(MAX_PERSISTED_QUERY_COUNT);
  expect(updateTimes).not.toContain(0);
});

test('skips a query over the size limit and keeps older ones', () => {
  const largeQuery = buildQuery({
    data: 'a'.repeat(MAX_PERSISTED_CHARACTER_COUNT),
    dataUpdatedAt: 1,
  });

  expect(selectStoredQueries([largeQuery, buildQuery()])).toMatchObject([
    { state: { data: 'row' } },
  ]);
});

test('stores the data of a failed refresh as a stale success', () => {
  const [{ state }] = selectStoredQueries([buildQuery({ status: 'error', error: new Error() })]);

  expect(state).toMatchObject({ data: 'row', status: 'success', error: null, isInvalidated: true });
});

test('stores the first two pages of a paginated query', () => {
  const data = { pages: ['first', 'second', 'third'], pageParams: [null, 'a', 'b'] };

  const [{ state }] = selectStoredQueries([buildQuery({ data }, trimPages)]);

  expect(state.data).toEqual({ pages: ['first', 'second'], pageParams: [null, 'a'] });
});
