import { ACCESS } from '../../domain/access.js';
import { findPlaceByPostcode } from '../../domain/places.js';
import { redeemInviteSchema } from '../../domain/schemas/registration.js';
import { buildHomeFields, buildProfile, buildUser } from '../../domain/users.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { FILE_FUNCTION_OPTIONS } from '../infrastructure/fileStore.js';
import { getRecord } from '../infrastructure/records.js';
import { runAction } from '../infrastructure/runAction.js';
import { addAuditEntry } from './auditLog.js';
import { buildVerifierNotifications } from './buildVerifierNotifications.js';
import { createAuthAccount } from './createAuthAccount.js';
import { assertRegisterNumberAvailable, reserveRegisterNumber } from './identity.js';
import { limitFailedAttempts } from './limitFailedAttempts.js';
import { addProofVersion, runWithStoredProof } from './proofs.js';
import { requireOpenInvite } from './requireOpenInvite.js';

/** Returns the inviter, or throws if `code` or `registerNumber` cannot be used. */
async function checkRegistration(context, { code, registerNumber }, transaction) {
  const { inviter } = await requireOpenInvite(context, code, transaction);
  await assertRegisterNumberAvailable(context.firestore, { registerNumber }, transaction);
  return inviter;
}

function buildRegistrant({ name, email, role, registerNumber, postcode, houseNumber, locale }, inviter, now) {
  const details = { name, email, role, registerNumber, postcode, houseNumber, locale };
  const homeFields = buildHomeFields(findPlaceByPostcode(postcode));
  return buildUser({
    ...details,
    ...homeFields,
    invitedBy: inviter.id,
    invitedByName: inviter.name,
    createdAt: new Date(now),
  });
}

async function storeRegistration(context, input, { userId, storedFile }) {
  const { firestore, now, requestId } = context;
  const { code, name, registerNumber } = input;
  const registrantContext = { ...context, user: { id: userId }, requestId: null };
  const notifications = await buildVerifierNotifications(firestore, { id: userId, name });

  await runAction(registrantContext, async ({ transaction, addNotification }) => {
    const inviter = await checkRegistration(context, input, transaction);
    const user = buildRegistrant(input, inviter, now);
    const inviteChanges = { status: 'used', usedBy: userId, usedByName: name, redeemRequestId: requestId };

    transaction.create(firestore.doc(`users/${userId}`), user);
    transaction.create(firestore.doc(`profiles/${userId}`), buildProfile(user));
    transaction.update(firestore.doc(`invites/${code}`), inviteChanges);
    reserveRegisterNumber(firestore, { registerNumber, userId }, transaction);
    addProofVersion(context, { account: { ...user, id: userId }, storedFile }, transaction);
    addAuditEntry(registrantContext, { action: 'account_registered', userId }, transaction);
    notifications.forEach(addNotification);
  });
}

async function registerUser(context, input) {
  const invite = await getRecord(context.firestore.doc(`invites/${input.code}`));
  if (context.requestId && invite?.redeemRequestId === context.requestId) {
    return { userId: invite.usedBy };
  }
  // The transaction checks again. This keeps a caller without an open invite away from Auth and the file store.
  await checkRegistration(context, input);

  const newUserId = await createAuthAccount(context, input, (userId) =>
    runWithStoredProof(context, { userId, proof: input.proof }, (storedFile) =>
      storeRegistration(context, input, { userId, storedFile }),
    ),
  );
  return { userId: newUserId };
}

/** Creates a pending account and returns `{ userId }`. A failure at any step leaves the invite open and no account. */
export const redeemInvite = defineCallable({
  access: ACCESS.signedOut,
  schema: redeemInviteSchema,
  options: FILE_FUNCTION_OPTIONS,
  handleRequest: (context, input) => limitFailedAttempts(context, () => registerUser(context, input)),
});
