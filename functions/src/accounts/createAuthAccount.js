import { MINUTE_MS } from '../../domain/amsterdamTime.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runTransaction } from '../infrastructure/runTransaction.js';
import { hashText } from './hashText.js';

// Longer than a function may run, so a lock expires only if its holder has crashed.
const LOCK_DURATION_MS = 4 * MINUTE_MS;

async function runWithEmailLock({ firestore, now }, email, runExclusively) {
  const reference = firestore.doc(`emailLocks/${hashText(email)}`);
  await runTransaction(firestore, async (transaction) => {
    const lock = await getRecord(reference, transaction);
    if (lock && lock.expiresAt > now) {
      throw createRefusal('aborted', 'TRANSACTION_CONTENTION', `email is locked until expiresAt=${lock.expiresAt}`);
    }
    transaction.set(reference, { expiresAt: new Date(now + LOCK_DURATION_MS) });
  });
  try {
    return await runExclusively();
  } finally {
    await reference.delete();
  }
}

async function hasUserDocument(firestore, userId) {
  return (await getRecord(firestore.doc(`users/${userId}`))) !== null;
}

/** Anyone with the public API key can create an Auth account. Without a `users` document it has no claim to `email`. */
async function releaseEmail({ auth, firestore }, email) {
  const { users: authUsers } = await auth.getUsers([{ email }]);
  for (const { uid } of authUsers) {
    if (await hasUserDocument(firestore, uid)) {
      throw createRefusal('already-exists', 'EMAIL_IN_USE', 'email belongs to another account', { field: 'email' });
    }
    await auth.deleteUser(uid);
  }
}

/**
 * Creates an Auth account, awaits `storeDocuments(userId)` and returns the new id. If that stores no `users`
 * document, the Auth account is removed again. The lock keeps a parallel registration with the same `email` from
 * mistaking this account for an uninvited one in the meantime.
 */
export function createAuthAccount(context, { email, password }, storeDocuments) {
  const { auth, firestore } = context;
  return runWithEmailLock(context, email, async () => {
    await releaseEmail(context, email);
    const { uid } = await auth.createUser({ email, password });
    try {
      await storeDocuments(uid);
    } catch (error) {
      // A commit can be applied and still report a failure.
      if (!(await hasUserDocument(firestore, uid))) {
        await auth.deleteUser(uid);
        throw error;
      }
    }
    return uid;
  });
}
