import { groupByKey, removeDuplicates } from '../../functions/domain/arrays.js';

// Android's AsyncStorage cannot read back a row of more than about 2 MB, so the stored cache has a budget.
const MAX_CACHE_BYTES = 1_450_000;
const MAX_QUERY_BYTES = 300_000;
// A restored paged query refetches every page that it has.
const MAX_PAGE_COUNT = 4;

function countJsonBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function truncateList(items) {
  const byteCount = countJsonBytes(items);
  const fittingCount = Math.floor((items.length * MAX_QUERY_BYTES) / byteCount);
  return byteCount <= MAX_QUERY_BYTES ? items : truncateList(items.slice(0, fittingCount));
}

function truncateData(data) {
  if (Array.isArray(data)) {
    return truncateList(data);
  }
  if (data?.pages) {
    const pageCount = Math.max(1, truncateList(data.pages.slice(0, MAX_PAGE_COUNT)).length);
    return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
  }
  return data;
}

/** A restored query starts without its last error, and is refetched because it may be truncated. */
function prepareQuery(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  const preparedQuery = { ...query, state: { ...state, data: truncateData(state.data) } };
  return { query: preparedQuery, byteCount: countJsonBytes(preparedQuery) + 1 };
}

/** The newest query of each name comes first, smallest first, so that no screen crowds another out. */
function sortByPriority(entries) {
  const newestFirst = [...entries].sort(
    (left, right) => right.query.state.dataUpdatedAt - left.query.state.dataUpdatedAt,
  );
  const newestPerName = [...groupByKey(newestFirst, ({ query }) => query.queryKey[0]).values()]
    .map(([newestEntry]) => newestEntry)
    .sort((left, right) => left.byteCount - right.byteCount);
  return removeDuplicates([...newestPerName, ...newestFirst]);
}

/** Returns the JSON of a persisted query client, with as many of its queries as fit in 1.5 MB. */
export function serialiseCache(persistedClient) {
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const { query, byteCount } of sortByPriority(persistedClient.clientState.queries.map(prepareQuery))) {
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
