import { buildProfile, buildUser } from '../functions/domain/users.js';
import { getTestEmail, TEST_PASSWORD } from './testLogins.js';

/** Stores a ready-made account, verified unless `fields` say otherwise, and returns its `users` record. */
export async function createAccount({ auth, firestore }, { id, profile, ...fields }) {
  const user = buildUser({ email: getTestEmail(id), status: 'verified', createdAt: new Date(), ...fields });
  const batch = firestore.batch();
  batch.set(firestore.doc(`users/${id}`), user);
  batch.set(firestore.doc(`profiles/${id}`), { ...buildProfile(user), ...profile });
  if (user.registerNumber) {
    batch.set(firestore.doc(`registerNumbers/${user.registerNumber}`), { userId: id });
  }
  await Promise.all([batch.commit(), auth.createUser({ uid: id, email: user.email, password: TEST_PASSWORD })]);
  return { ...user, id };
}
