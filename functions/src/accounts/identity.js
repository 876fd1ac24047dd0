// `registerNumbers/{number}` holds the id of that number's user, which makes the number unique.
import { buildSearchTerms } from '../../domain/accountSearch.js';
import { getRecord } from '../infrastructure/records.js';
import { createRefusal } from '../infrastructure/refusals.js';

/** Throws if `registerNumber` belongs to anyone but `userId`. */
export async function assertRegisterNumberAvailable(firestore, { registerNumber, userId }, transaction) {
  const reservation = await getRecord(firestore.doc(`registerNumbers/${registerNumber}`), transaction);
  if (reservation && reservation.userId !== userId) {
    throw createRefusal('already-exists', 'REGISTER_NUMBER_IN_USE', 'registerNumber belongs to another account', {
      field: 'registerNumber',
    });
  }
}

export function reserveRegisterNumber(firestore, { registerNumber, userId }, transaction) {
  transaction.create(firestore.doc(`registerNumbers/${registerNumber}`), { userId });
}

/** Gives `account` a new name and register number, and frees its old number. The caller checks availability. */
export function writeIdentity(firestore, { account, name, registerNumber }, transaction) {
  transaction.update(firestore.doc(`users/${account.id}`), {
    name,
    registerNumber,
    searchTerms: buildSearchTerms({ name, email: account.email, registerNumber }),
    revision: account.revision + 1,
  });
  transaction.update(firestore.doc(`profiles/${account.id}`), { name, registerNumber });
  if (registerNumber !== account.registerNumber) {
    transaction.delete(firestore.doc(`registerNumbers/${account.registerNumber}`));
    reserveRegisterNumber(firestore, { registerNumber, userId: account.id }, transaction);
  }
}
