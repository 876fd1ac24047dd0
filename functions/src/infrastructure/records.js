// A record is a document as plain data: its fields and its `id`, with timestamps as epoch milliseconds.
// Each reader takes an optional transaction as its last parameter.
import { convertTimestamps } from '../../domain/timestamps.js';

export function convertSnapshot(snapshot) {
  return snapshot.exists ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}

/** Returns the record at `reference`, or null. */
export async function getRecord(reference, transaction) {
  return convertSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Returns one record or null for each of `ids`, in the same order, in one round trip. */
export async function getRecordsByIds(collection, ids, transaction) {
  if (ids.length === 0) {
    return [];
  }
  const snapshots = await (transaction ?? collection.firestore).getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.map(convertSnapshot);
}

export async function listRecords(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(convertSnapshot);
}

/** Yields the records of `query` one page at a time. The caller may change or delete them in between. */
export async function* iteratePages(query, pageSize = 200) {
  let snapshot = await query.limit(pageSize).get();
  while (!snapshot.empty) {
    yield snapshot.docs.map(convertSnapshot);
    if (snapshot.size < pageSize) {
      return;
    }
    snapshot = await query.startAfter(snapshot.docs.at(-1)).limit(pageSize).get();
  }
}
