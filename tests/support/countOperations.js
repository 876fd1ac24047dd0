import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { mock } from 'node:test';

import { backend } from './backend.js';

// firebase-admin exports only the type of this class.
const AggregateQuery = backend.firestore.collection('users').count().constructor;

// `DocumentReference.get` calls `Firestore.getAll`, and every write goes through a `WriteBatch`.
const READ_METHODS = [
  [Firestore, 'getAll'],
  [Query, 'get'],
  [AggregateQuery, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'];

/** An empty result, a single document and a count of up to 1,000 documents are each billed as one read. */
function countBilledReads(result) {
  return Math.max(1, result.length ?? result.size ?? 1);
}

/** Returns the `readCount` and `writeCount` that Firestore bills for the Admin SDK calls of `action`. */
export async function countOperations(action) {
  const readSpies = READ_METHODS.map(([owner, name]) => mock.method(owner.prototype, name).mock);
  const writeSpies = WRITE_METHOD_NAMES.map((name) => mock.method(WriteBatch.prototype, name).mock);
  try {
    await action();
  } finally {
    [...readSpies, ...writeSpies].forEach((spy) => spy.restore());
  }
  const results = await Promise.all(readSpies.flatMap((spy) => spy.calls.map((call) => call.result)));
  return {
    readCount: results.reduce((total, result) => total + countBilledReads(result), 0),
    writeCount: writeSpies.reduce((total, spy) => total + spy.callCount(), 0),
  };
}
