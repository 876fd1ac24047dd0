import { reviewAccountSchema } from '../../domain/schemas/accounts.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { releaseUserWork } from '../matching/releaseUserWork.js';
import { addAuditEntry } from './auditLog.js';
import { defineAccountChange } from './defineAccountChange.js';
import { requireAccount } from './requireAccount.js';

/** `action` names both the audit entry and the notification, which opens `path`. */
const TRANSITIONS = [
  { from: 'pending', to: 'verified', action: 'account_approved', path: 'search' },
  { from: 'pending', to: 'rejected', action: 'account_rejected', path: 'verification' },
  { from: 'verified', to: 'suspended', action: 'account_suspended', path: 'suspended' },
  { from: 'suspended', to: 'verified', action: 'account_reinstated', path: 'search' },
];

function requireTransition(account, { status, revision }) {
  const transition = TRANSITIONS.find(({ from, to }) => from === account.status && to === status);
  const isStale = revision !== null && revision !== account.revision;
  if (!transition || isStale) {
    const storedState = `userId=${account.id} has status=${account.status} at revision=${account.revision}`;
    const message = `${storedState}, cannot set status=${status} from revision=${revision}`;
    throw createRefusal('failed-precondition', 'ACCOUNT_CHANGED', message);
  }
  return transition;
}

function storeDecision(context, { userId, status, reason, revision }) {
  return runAction(context, async ({ transaction, addNotification }) => {
    const account = await requireAccount(context.firestore, userId, transaction);
    if (account.status === status) {
      return;
    }
    const { action, path } = requireTransition(account, { status, revision });

    transaction.update(context.firestore.doc(`users/${userId}`), {
      status,
      rejectReason: status === 'verified' ? null : reason,
      revision: account.revision + 1,
    });
    addAuditEntry(context, { action, userId }, transaction);
    addNotification({ userId, kind: action, path });
    if (action === 'account_approved' && account.invitedBy) {
      addNotification({ userId: account.invitedBy, kind: 'invitee_approved', path: 'invites', actor: account });
    }
  });
}

async function propagateStatus(context, { id: userId, status }) {
  if (status === 'suspended') {
    await releaseUserWork(context, { userId });
  }
  await context.auth.setCustomUserClaims(userId, { status });
}

/**
 * Approves, rejects, suspends or reinstates an account. With `revision`, it refuses if the account has changed since
 * the verifier saw it.
 */
export const reviewAccount = defineAccountChange({
  schema: reviewAccountSchema,
  storeChange: storeDecision,
  propagateChange: propagateStatus,
});
