import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider.js';

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** `fetchPage(firebase, cursor)` returns `{ items, nextCursor }`. `data` holds the items of every loaded page. */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  const { firebase } = useServices();
  const { data, dataUpdatedAt, error, refetch, fetchStatus, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(firebase, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
  const canLoadMore = hasNextPage && fetchStatus === 'idle';

  function loadMore() {
    if (canLoadMore) {
      fetchNextPage();
    }
  }

  return { data, dataUpdatedAt, error, refetch, hasNextPage, canLoadMore, loadMore };
}
