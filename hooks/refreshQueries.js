/**
 * Refetches the queries that match `filters` after their data has changed. Invalidating alone would keep the
 * result of a first fetch that is still in flight, which may predate the change.
 */
export async function refreshQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
