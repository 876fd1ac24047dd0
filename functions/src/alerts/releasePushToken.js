import { ACCESS } from '../../domain/access.js';
import { releasePushTokenSchema } from '../../domain/schemas/pushToken.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { getRecord } from '../infrastructure/records.js';
import { runTransaction } from '../infrastructure/runTransaction.js';

/**
 * Removes `token` from the account `userId`, if it still holds it. It needs no sign-in, because a phone that
 * signed out offline calls it later. Only that phone knows the token, and the reply is the same either way.
 */
export const releasePushToken = defineCallable({
  access: ACCESS.anyone,
  schema: releasePushTokenSchema,
  handleRequest: ({ firestore }, { userId, token }) =>
    runTransaction(firestore, async (transaction) => {
      const userReference = firestore.doc(`users/${userId}`);
      const user = await getRecord(userReference, transaction);
      if (user?.pushToken === token) {
        transaction.update(userReference, { pushToken: null });
      }
    }),
});
