import { getRecordsByIds, iteratePages } from '../infrastructure/records.js';
import { runTransaction } from '../infrastructure/runTransaction.js';

/** Every field that holds a copy of a name, with the field that identifies its user. Issued invoices are frozen. */
function listNameCopies(userId) {
  return [
    { collectionName: 'shifts', idField: 'posterId', nameField: 'posterName' },
    { collectionName: 'shifts', idField: 'matchedUserId', nameField: 'matchedUserName' },
    { collectionName: 'responses', idField: 'userId', nameField: 'userName' },
    { collectionName: 'memberships', idField: 'userId', nameField: 'userName' },
    { collectionName: 'rosterEntries', idField: 'userId', nameField: 'userName' },
    { collectionName: 'reregForms', idField: 'userId', nameField: 'userName' },
    { collectionName: 'notifications', idField: 'actorId', nameField: 'actorName' },
    { collectionName: 'users', idField: 'invitedBy', nameField: 'invitedByName' },
    { collectionName: 'invites', idField: 'usedBy', nameField: 'usedByName' },
    {
      collectionName: 'chatThreads',
      idField: 'memberIds',
      operator: 'array-contains',
      nameField: `memberNames.${userId}`,
    },
  ];
}

/** Reads the records again, because a shift or a roster entry may have gone to another user since the query. */
function rewritePage(collection, ids, { idField, nameField, userId, name }) {
  return runTransaction(collection.firestore, async (transaction) => {
    const records = await getRecordsByIds(collection, ids, transaction);
    records
      .filter((record) => record && [record[idField]].flat().includes(userId))
      .forEach((record) => transaction.update(collection.doc(record.id), { [nameField]: name }));
  });
}

/** Sets every copy of the name of `userId` to `name`. The user's own `users` and `profiles` documents are not copies. */
export async function rewriteUserName({ firestore }, { userId, name }) {
  async function rewriteCopies({ collectionName, idField, operator = '==', nameField }) {
    const collection = firestore.collection(collectionName);
    for await (const records of iteratePages(collection.where(idField, operator, userId).select())) {
      const ids = records.map((record) => record.id);
      await rewritePage(collection, ids, { idField, nameField, userId, name });
    }
  }

  await Promise.all(listNameCopies(userId).map(rewriteCopies));
}
