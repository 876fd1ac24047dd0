import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

function listRecords(data) {
  return data?.pages?.flatMap((page) => page.items) ?? data ?? [];
}

function findNewestCopy(queryClient, listKeys, id) {
  const [newestCopy] = listKeys
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .map(({ state }) => ({
      data: listRecords(state.data).find((record) => record.id === id),
      dataUpdatedAt: state.dataUpdatedAt,
    }))
    .filter((copy) => copy.data !== undefined)
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt);
  return newestCopy;
}

/**
 * Returns `query` for the record with `id`. Until it has newer data of its own, its data is the copy in the cached
 * lists under `listKeys`, a constant. A detail therefore opens at once, also offline, and agrees with its list.
 */
export function useListedRecord(query, listKeys, id) {
  const queryClient = useQueryClient();
  const copy = useMemo(() => findNewestCopy(queryClient, listKeys, id), [queryClient, listKeys, id]);
  return copy && copy.dataUpdatedAt > query.dataUpdatedAt ? { ...query, ...copy } : query;
}
