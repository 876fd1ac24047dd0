import { ACCESS } from '../../domain/access.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { requireAccount } from './requireAccount.js';

/**
 * Defines a callable with which a verifier changes the account `input.userId`, never their own.
 *
 * `storeChange(context, input)` runs the transaction. `propagateChange(context, account)` does what does not fit in
 * one. It also runs for a repeated request, which may follow a later change, so it gets the account as now stored.
 */
export function defineAccountChange({ schema, storeChange, propagateChange }) {
  return defineCallable({
    access: ACCESS.verifier,
    schema,
    options: { timeoutSeconds: 300 },
    async handleRequest(context, input) {
      const { userId } = input;
      if (userId === context.user.id) {
        throw createRefusal('failed-precondition', 'OWN_ACCOUNT', `userId=${userId} is the caller`);
      }
      await storeChange(context, input);
      await propagateChange(context, await requireAccount(context.firestore, userId));
      return { userId };
    },
  });
}
