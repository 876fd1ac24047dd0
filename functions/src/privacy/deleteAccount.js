import { object } from 'yup';

import { ACCESS } from '../../domain/access.js';
import { MINUTE_MS } from '../../domain/amsterdamTime.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runTransaction } from '../infrastructure/runTransaction.js';
import { assertNotLastCoordinator } from '../organisations/lastCoordinator.js';
import { listAcceptedMemberships } from '../organisations/memberships.js';
import { eraseAccount } from './eraseAccount.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

function assertRecentSignIn({ request, now }) {
  const signInAgeMs = now - request.auth.token.auth_time * 1000;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    const message = `signInAgeMs=${signInAgeMs}, expected at most ${MAX_SIGN_IN_AGE_MS}`;
    throw createRefusal('failed-precondition', 'RECENT_SIGN_IN_REQUIRED', message);
  }
}

/** Suspends the account, so that it creates no data while it is being erased. */
function markDeletionStarted({ firestore, user, now }) {
  return runTransaction(firestore, async (transaction) => {
    // A suspended coordinator cannot appoint a successor, so they are not required to.
    const memberships = ACCESS.verified(user) ? await listAcceptedMemberships(firestore, user.id, transaction) : [];
    for (const membership of memberships) {
      await assertNotLastCoordinator(firestore, membership, transaction);
    }
    const changes = { status: 'suspended', pushToken: null, deletionStartedAt: new Date(now) };
    transaction.update(firestore.doc(`users/${user.id}`), changes);
  });
}

export const deleteAccount = defineCallable({
  access: ACCESS.anyAccount,
  schema: object(),
  options: { timeoutSeconds: 300 },
  handleRequest: async (context) => {
    assertRecentSignIn(context);
    await markDeletionStarted(context);
    await eraseAccount(context, context.user);
  },
});
