/** Returns the record with `id` from the cached lists under `queryKeyPrefixes`, so its detail opens at once. */
export function findCachedRecord(queryClient, queryKeyPrefixes, id) {
  return queryKeyPrefixes
    .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? data ?? [])
    .find((record) => record.id === id);
}
