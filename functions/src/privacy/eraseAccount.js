import { ACCESS } from '../../domain/access.js';
import { rewriteUserName } from '../accounts/rewriteUserName.js';
import { deleteUserFiles } from '../infrastructure/fileStore.js';
import { getRecordsByIds, iteratePages, listRecords } from '../infrastructure/records.js';
import { releaseUserWork } from '../matching/releaseUserWork.js';

export const DELETED_USER_NAME = 'Verwijderd account';

/** Collections whose documents are deleted with the user in their `userId` field. */
const OWNED_COLLECTIONS = [
  'availability',
  'memberships',
  'notifications',
  'registerNumbers',
  'requestReceipts',
  'reregForms',
  'savedFilters',
];

/** Calls `addWrite(batch, reference)` for each document of `collection` whose fields equal `filters`. */
async function writeMatches(collection, filters, addWrite) {
  const query = Object.entries(filters).reduce((base, [field, value]) => base.where(field, '==', value), collection);
  for await (const records of iteratePages(query.select())) {
    const batch = collection.firestore.batch();
    records.forEach((record) => addWrite(batch, collection.doc(record.id)));
    await batch.commit();
  }
}

function deleteMatches(collection, filters) {
  return writeMatches(collection, filters, (batch, reference) => batch.delete(reference));
}

/** Unlike `recursiveDelete`, this keeps the parent after a failure, so that a repeated run finds the children. */
async function deleteWithChildren(reference, subcollectionName) {
  await deleteMatches(reference.collection(subcollectionName), {});
  await reference.delete();
}

async function deleteDocuments(firestore, userId) {
  const documents = firestore.collection('documents');
  for (const { id } of await listRecords(documents.where('userId', '==', userId))) {
    await deleteWithChildren(documents.doc(id), 'versions');
  }
  await deleteUserFiles(firestore, userId);
}

/** A thread stays for its other member, unless that account is deleted or being deleted too. */
async function deleteAbandonedThreads(firestore, userId) {
  const collection = firestore.collection('chatThreads');
  for await (const threads of iteratePages(collection.where('memberIds', 'array-contains', userId))) {
    const otherIds = threads.map((thread) => thread.memberIds.find((memberId) => memberId !== userId));
    const otherUsers = await getRecordsByIds(firestore.collection('users'), otherIds);
    const abandonedThreads = threads.filter((_, index) => !otherUsers[index] || ACCESS.beingDeleted(otherUsers[index]));
    await Promise.all(abandonedThreads.map((thread) => deleteWithChildren(collection.doc(thread.id), 'messages')));
  }
}

async function eraseInvites(firestore, { id: userId, email }) {
  const invites = firestore.collection('invites');
  const clearEmail = (batch, reference) => batch.update(reference, { email: null });
  await deleteMatches(invites, { inviterId: userId });
  await deleteMatches(invites, { email, usedBy: null });
  await writeMatches(invites, { email }, clearEmail);
  await writeMatches(invites, { usedBy: userId }, clearEmail);
}

async function deleteAuthAccount(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/**
 * Erases `account`, whose `deletionStartedAt` is set. Every step can be repeated, and the `users` document goes
 * last, so an interrupted run can always be found and finished. Issued invoices stay, for tax retention.
 */
export async function eraseAccount(context, account) {
  const { firestore, auth } = context;
  const userId = account.id;

  await releaseUserWork(context, { userId });
  await Promise.all([
    ...OWNED_COLLECTIONS.map((name) => deleteMatches(firestore.collection(name), { userId })),
    firestore.doc(`alertCounters/${userId}`).delete(),
    firestore.doc(`profiles/${userId}`).delete(),
    deleteDocuments(firestore, userId),
    deleteAbandonedThreads(firestore, userId),
    eraseInvites(firestore, account),
  ]);
  await rewriteUserName(context, { userId, name: DELETED_USER_NAME });
  await deleteAuthAccount(auth, userId);
  await firestore.doc(`users/${userId}`).delete();
}
