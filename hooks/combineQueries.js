/** Combines `{ name: query }` into one query whose `data` is `{ name: data }` once each has some. */
export function combineQueries(queriesByName) {
  const entries = Object.entries(queriesByName);
  const queries = Object.values(queriesByName);
  const hasData = queries.every((query) => query.data !== undefined);
  return {
    data: hasData ? Object.fromEntries(entries.map(([name, query]) => [name, query.data])) : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
