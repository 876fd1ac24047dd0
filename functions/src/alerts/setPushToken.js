import { ACCESS } from '../../domain/access.js';
import { setPushTokenSchema } from '../../domain/schemas/pushToken.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { listRecords } from '../infrastructure/records.js';
import { runTransaction } from '../infrastructure/runTransaction.js';

/** Assigns `token` to the caller, and removes it from any account that used the same phone before. */
export const setPushToken = defineCallable({
  access: ACCESS.anyAccount,
  schema: setPushTokenSchema,
  handleRequest: ({ firestore, user }, { token }) =>
    runTransaction(firestore, async (transaction) => {
      const usersCollection = firestore.collection('users');
      const tokenOwners = await listRecords(usersCollection.where('pushToken', '==', token), transaction);
      for (const owner of tokenOwners.filter(({ id }) => id !== user.id)) {
        transaction.update(usersCollection.doc(owner.id), { pushToken: null });
      }
      transaction.update(usersCollection.doc(user.id), { pushToken: token });
    }),
});
