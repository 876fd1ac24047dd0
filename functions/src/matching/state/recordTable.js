import { isDeepStrictEqual } from 'node:util';

import { removeDuplicates, splitIntoChunks } from '../../../domain/arrays.js';
import { getRecordsByIds, listRecords } from '../../infrastructure/records.js';

// Firestore repeats a query's other filters for each `in` value, and allows 100 filters in total.
const MAX_IN_VALUE_COUNT = 20;

function writeDifference(transaction, reference, storedRecord, record) {
  if (isDeepStrictEqual(storedRecord, record)) {
    return;
  }
  if (!record) {
    transaction.delete(reference);
    return;
  }
  const changedFields = Object.fromEntries(
    Object.entries(record).filter(([key, value]) => key !== 'id' && !isDeepStrictEqual(value, storedRecord?.[key])),
  );
  if (storedRecord) {
    transaction.update(reference, changedFields);
  } else {
    transaction.set(reference, changedFields);
  }
}

/**
 * Holds the records of `collection` that a transaction has loaded. Callers change them in place, so a later
 * decision sees the earlier ones. `writeChanges` then writes only the fields that differ from what was read.
 */
export function createRecordTable(collection, transaction) {
  const storedRecords = new Map();
  const records = new Map();

  function registerRecord(id, storedRecord) {
    if (!records.has(id)) {
      storedRecords.set(id, storedRecord);
      records.set(id, storedRecord && { ...storedRecord });
    }
    return records.get(id);
  }

  return {
    /** Returns the records that exist. Ignores null ids, and reads no document twice. */
    async loadByIds(ids) {
      const uniqueIds = removeDuplicates(ids.filter(Boolean));
      const newIds = uniqueIds.filter((id) => !records.has(id));
      const newRecords = await getRecordsByIds(collection, newIds, transaction);
      newIds.forEach((id, index) => registerRecord(id, newRecords[index]));
      return uniqueIds.map((id) => records.get(id)).filter(Boolean);
    },

    /** Returns the records of `query` whose `field` is one of `values`. */
    async loadByField(field, values, query = collection) {
      const chunks = splitIntoChunks(removeDuplicates(values), MAX_IN_VALUE_COUNT);
      const pages = await Promise.all(chunks.map((chunk) => listRecords(query.where(field, 'in', chunk), transaction)));
      return pages.flat().map((record) => registerRecord(record.id, record));
    },

    /** Returns the record, or null if its document does not exist. */
    get(id) {
      if (!records.has(id)) {
        throw new Error(`id=${id} of collection=${collection.id} was not loaded`);
      }
      return records.get(id);
    },

    filter(predicate) {
      return [...records.values()].filter((record) => record && predicate(record));
    },

    /** Adds or replaces a record, and returns it. Generates an `id` if there is none. */
    set({ id = collection.doc().id, ...fields }) {
      records.set(id, { ...fields, id });
      return records.get(id);
    },

    delete(id) {
      records.set(id, null);
    },

    writeChanges() {
      records.forEach((record, id) => writeDifference(transaction, collection.doc(id), storedRecords.get(id), record));
    },
  };
}
