import { ACCESS } from '../../domain/access.js';
import { resubmitAccountSchema } from '../../domain/schemas/registration.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { FILE_FUNCTION_OPTIONS } from '../infrastructure/fileStore.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { addAuditEntry } from './auditLog.js';
import { buildVerifierNotifications } from './buildVerifierNotifications.js';
import { assertRegisterNumberAvailable, writeIdentity } from './identity.js';
import { addProofVersion, listProofs, runWithStoredProof } from './proofs.js';
import { requireAccount } from './requireAccount.js';
import { rewriteUserName } from './rewriteUserName.js';

async function storeResubmission(context, { name, registerNumber, storedFile }) {
  const { firestore, now } = context;
  const userId = context.user.id;
  const notifications = await buildVerifierNotifications(firestore, { id: userId, name });

  await runAction(context, async ({ transaction, addNotification }) => {
    const account = await requireAccount(firestore, userId, transaction);
    if (account.status !== 'rejected') {
      const message = `userId=${userId} has status=${account.status}, expected rejected`;
      throw createRefusal('failed-precondition', 'ACCOUNT_NOT_REJECTED', message);
    }
    await assertRegisterNumberAvailable(firestore, { registerNumber, userId }, transaction);
    const [document] = await listProofs(firestore, userId, transaction);
    if (!document && !storedFile) {
      throw createRefusal('invalid-argument', 'PROOF_REQUIRED', `userId=${userId} has no proof`, { field: 'proof' });
    }

    if (storedFile) {
      addProofVersion(context, { account, document, storedFile }, transaction);
    }
    writeIdentity(firestore, { account, name, registerNumber }, transaction);
    transaction.update(firestore.doc(`users/${userId}`), {
      status: 'pending',
      rejectReason: null,
      submittedAt: new Date(now),
    });
    addAuditEntry(context, { action: 'account_resubmitted', userId }, transaction);
    notifications.forEach(addNotification);
  });
}

/** Returns a rejected account to the end of the verifier queue, with corrected details and optionally a new proof. */
export const resubmitAccount = defineCallable({
  access: ACCESS.unverified,
  schema: resubmitAccountSchema,
  options: FILE_FUNCTION_OPTIONS,
  async handleRequest(context, { proof, ...identity }) {
    const userId = context.user.id;
    const resubmitWithFile = (storedFile) => storeResubmission(context, { ...identity, storedFile });
    await (proof ? runWithStoredProof(context, { userId, proof }, resubmitWithFile) : resubmitWithFile(null));

    const { name, status } = await requireAccount(context.firestore, userId);
    await Promise.all([
      rewriteUserName(context, { userId, name }),
      context.auth.setCustomUserClaims(userId, { status }),
    ]);
    return { userId };
  },
});
