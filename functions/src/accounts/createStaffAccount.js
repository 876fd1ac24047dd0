import { randomUUID } from 'node:crypto';

import { resolvePlace } from '../../domain/places.js';
import { createStaffSchema } from '../../domain/schemas/accounts.js';
import { buildHomeFields, buildProfile, buildUser } from '../../domain/users.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { validateInput } from '../infrastructure/validateInput.js';
import { addAuditEntry } from './auditLog.js';
import { createAuthAccount } from './createAuthAccount.js';

/** Creates a verified account with role `staff`, for the operator's command. Returns `{ userId, passwordLink }`. */
export async function createStaffAccount(context, input) {
  const { auth, firestore, now } = context;
  const { place: placeText, ...fields } = validateInput(createStaffSchema, input);
  const place = resolvePlace(placeText);
  if (!place) {
    throw createRefusal('invalid-argument', 'PLACE_UNRESOLVED', `place=${placeText} is unknown or ambiguous`);
  }
  const user = buildUser({
    ...fields,
    ...buildHomeFields(place),
    role: 'staff',
    status: 'verified',
    createdAt: new Date(now),
  });

  const userId = await createAuthAccount(context, { email: user.email, password: randomUUID() }, (newUserId) => {
    const batch = firestore.batch();
    batch.create(firestore.doc(`users/${newUserId}`), user);
    batch.create(firestore.doc(`profiles/${newUserId}`), buildProfile(user));
    addAuditEntry(
      context,
      { action: user.isVerifier ? 'verifier_created' : 'staff_created', userId: newUserId },
      batch,
    );
    return batch.commit();
  });
  await auth.setCustomUserClaims(userId, { status: user.status });
  return { userId, passwordLink: await auth.generatePasswordResetLink(user.email) };
}
