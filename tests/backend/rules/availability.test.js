import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { test } from 'node:test';

import { getAvailabilityId } from '../../../functions/domain/ids.js';
import { createUser } from '../../support/factories.js';
import { defineRuleTests } from '../../support/personas.js';
import { assertFails, getFirestoreAs } from '../../support/rules.js';

const personas = {
  owner: await createUser(),
  colleague: await createUser(),
  verifier: await createUser({ isVerifier: true }),
  signedOut: null,
};
const day = { userId: personas.owner.id, date: '2027-07-05', status: 'available', dayParts: ['day', 'night'] };
const path = `availability/${getAvailabilityId(day.userId, day.date)}`;

for (const [description, operation] of Object.entries({
  write: (firestore) => setDoc(doc(firestore, path), day),
  read: (firestore) => getDoc(doc(firestore, path)),
  list: (firestore) => getDocs(query(collection(firestore, 'availability'), where('userId', '==', day.userId))),
  delete: (firestore) => deleteDoc(doc(firestore, path)),
})) {
  defineRuleTests(`${description} the owner's availability`, { personas, allowed: ['owner'], operation });
}

for (const changes of [{ date: '2027-07-06' }, { status: 'maybe' }, { dayParts: ['noon'] }, { note: 'x' }]) {
  test(`availability with ${JSON.stringify(changes)} is denied`, async () => {
    await assertFails(setDoc(doc(getFirestoreAs(personas.owner), path), { ...day, ...changes }));
  });
}

test('a pending user cannot write their own availability', async () => {
  const user = await createUser({ status: 'pending' });
  await assertFails(
    setDoc(doc(getFirestoreAs(user), 'availability', getAvailabilityId(user.id, day.date)), {
      ...day,
      userId: user.id,
    }),
  );
});
