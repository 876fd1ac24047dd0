import { collection, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';
import { test } from 'node:test';

import { createUser } from '../../support/factories.js';
import { assertFails, assertSucceeds, getFirestoreAs } from '../../support/rules.js';

function getProfileReference(caller, user = caller) {
  return doc(getFirestoreAs(caller), 'profiles', user.id);
}

test("a verified user reads a colleague's profile by id", async () => {
  await assertSucceeds(getDoc(getProfileReference(await createUser(), await createUser())));
});

test('a pending user reads their own profile', async () => {
  await assertSucceeds(getDoc(getProfileReference(await createUser({ status: 'pending' }))));
});

test("a pending user cannot read a colleague's profile", async () => {
  await assertFails(getDoc(getProfileReference(await createUser({ status: 'pending' }), await createUser())));
});

test('profiles cannot be listed', async () => {
  await assertFails(getDocs(collection(getFirestoreAs(await createUser()), 'profiles')));
});

test('the owner writes their practice, place and introduction', async () => {
  await assertSucceeds(
    updateDoc(getProfileReference(await createUser()), { practiceName: 'De Eik', placeName: 'Zeist', bio: 'Hallo' }),
  );
});

for (const changes of [{ name: 'Other Name' }, { role: 'staff' }, { registerNumber: '1' }, { bio: 'x'.repeat(1001) }]) {
  test(`the owner cannot write a server-owned or oversized ${Object.keys(changes)}`, async () => {
    await assertFails(updateDoc(getProfileReference(await createUser()), changes));
  });
}

test('another user cannot write a profile', async () => {
  await assertFails(updateDoc(getProfileReference(await createUser(), await createUser()), { bio: 'Hallo' }));
});
