// A record is a document as plain JSON: its fields and its `id`, with timestamps as epoch milliseconds.
// Only server data is passed on. Offline, the SDK answers from an empty cache, which would overwrite ours.
import {
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

import { convertTimestamps } from '../../functions/domain/timestamps.js';
import { awaitRequest } from './requests.js';

const DEFAULT_PAGE_SIZE = 30;

function convertSnapshot(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  return { ...convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id };
}

/** Returns the record at `reference`, or null. */
export async function fetchRecord(reference) {
  return convertSnapshot(await awaitRequest(getDocFromServer(reference)));
}

export async function fetchRecords(recordsQuery) {
  const snapshot = await awaitRequest(getDocsFromServer(recordsQuery));
  return snapshot.docs.map(convertSnapshot);
}

/** A timestamp comes back from the persisted cache as a plain object. */
function restoreCursorValue(value) {
  return value?.seconds === undefined ? value : new Timestamp(value.seconds, value.nanoseconds);
}

/** Returns `{ items, nextCursor }`. `nextCursor` survives JSON, and is null on the last page. */
export async function fetchPage(baseQuery, { orderFields, direction = 'asc', cursor, pageSize = DEFAULT_PAGE_SIZE }) {
  const ordering = [...orderFields, documentId()].map((field) => orderBy(field, direction));
  const offset = cursor ? [startAfter(...cursor.map(restoreCursorValue))] : [];
  const snapshot = await awaitRequest(getDocsFromServer(query(baseQuery, ...ordering, ...offset, limit(pageSize))));
  const lastDocument = snapshot.docs[pageSize - 1];
  return {
    items: snapshot.docs.map(convertSnapshot),
    nextCursor: lastDocument ? [...orderFields.map((field) => lastDocument.get(field)), lastDocument.id] : null,
  };
}

function watchServerSnapshots(source, onNext, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) {
      onNext(snapshot);
    }
  };
  return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, onError);
}

/** Calls `observer.next` with the record, or null, on every change. Returns the unsubscribe function. */
export function watchRecord(reference, observer) {
  return watchServerSnapshots(reference, (snapshot) => observer.next(convertSnapshot(snapshot)), observer.error);
}

/** The server timestamp `createdAt` of a new document is null until the server has accepted the write. */
function isStored(snapshot) {
  return snapshot.get('createdAt') !== null;
}

/** Calls `observer.next` with the query's records on every change. Returns the unsubscribe function. */
export function watchRecords(recordsQuery, observer) {
  const handleSnapshot = (snapshot) => observer.next(snapshot.docs.filter(isStored).map(convertSnapshot));
  return watchServerSnapshots(recordsQuery, handleSnapshot, observer.error);
}
