import { useInfiniteQuery } from '@tanstack/react-query';

// A row that moves while the user pages can appear in two pages.
function flattenPages({ pages }) {
  const rows = pages.flatMap((page) => page.results);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Queries a `{results, nextCursor}` endpoint through `fetchPage(cursor)`. `data` is the rows. */
export function usePaginatedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });

  // By default, fetchNextPage cancels a pending refetch, which leaves the earlier pages stale.
  async function fetchNextPage() {
    if (query.fetchStatus !== 'idle') {
      await query.refetch({ cancelRefetch: false });
    }
    return query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, fetchNextPage };
}
