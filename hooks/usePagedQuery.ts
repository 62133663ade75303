import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

const PAGE_SIZE = 50;

export type PagedQuery<Row> = {
  status: 'pending' | 'error' | 'success';
  rows: Row[];
  loadNextPage: () => void;
  refetch: () => void;
};

type PageLoader<Row> = (page: { limit: number; after?: Row }) => Promise<Row[]>;

/** Loads rows by keyset. While its screen is hidden, writes elsewhere do not refetch it. */
export function usePagedQuery<Row>(queryKey: QueryKey, loadPage: PageLoader<Row>): PagedQuery<Row> {
  const isFocused = useIsFocused();
  const firstPage: { after?: Row } = {};
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ ...pageParam, limit: PAGE_SIZE }),
    initialPageParam: firstPage,
    getNextPageParam: (rows) => (rows.length === PAGE_SIZE ? { after: rows.at(-1) } : null),
    subscribed: isFocused,
  });
  const { data, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const rows = useMemo(() => data?.pages.flat() ?? [], [data]);

  return {
    // An empty result that is being refreshed must not flash the empty state.
    status: rows.length === 0 && isFetching ? 'pending' : query.status,
    rows,
    loadNextPage() {
      if (hasNextPage && isFocused) void fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => void refetch(),
  };
}
